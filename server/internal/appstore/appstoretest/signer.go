package appstoretest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// The extensions that mark the App Store's certificates.
var (
	LeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	IntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// SigningTime is the signedDate of every payload. The certificates are valid for a day on either
// side of it, so they have expired by the time a test runs.
var SigningTime = time.Date(2024, time.March, 1, 12, 0, 0, 0, time.UTC)

// Certificate is a test certificate with its private key.
type Certificate struct {
	*x509.Certificate
	Key *ecdsa.PrivateKey
}

// NewRoot returns a self-signed certificate authority.
func NewRoot(t testing.TB) Certificate {
	t.Helper()
	root := Certificate{Certificate: newTemplate("Test Root", true), Key: generateKey(t)}
	return root.sign(t, root)
}

// IssueIntermediate returns a certificate authority that c signed, with the extension oid.
func (c Certificate) IssueIntermediate(t testing.TB, oid asn1.ObjectIdentifier) Certificate {
	t.Helper()
	return c.sign(t, Certificate{Certificate: newTemplate("Test Intermediate", true, oid), Key: generateKey(t)})
}

// IssueLeaf returns a signing certificate that c signed, with the extension oid.
func (c Certificate) IssueLeaf(t testing.TB, oid asn1.ObjectIdentifier) Certificate {
	t.Helper()
	return c.sign(t, Certificate{Certificate: newTemplate("Test Leaf", false, oid), Key: generateKey(t)})
}

func (c Certificate) sign(t testing.TB, subject Certificate) Certificate {
	t.Helper()
	der, err := x509.CreateCertificate(rand.Reader, subject.Certificate, c.Certificate, &subject.Key.PublicKey, c.Key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return Certificate{Certificate: certificate, Key: subject.Key}
}

// Chain is the x5c header of a JWS, leaf first.
type Chain []Certificate

// NewChain returns a chain of the App Store's form under a new root.
func NewChain(t testing.TB) Chain {
	t.Helper()
	root := NewRoot(t)
	intermediate := root.IssueIntermediate(t, IntermediateOID)
	return Chain{intermediate.IssueLeaf(t, LeafOID), intermediate, root}
}

// Sign returns payload as a compact JWS, signed with the leaf's key.
func (c Chain) Sign(t testing.TB, payload map[string]any) string {
	t.Helper()
	var encodedChain []string
	for _, certificate := range c {
		encodedChain = append(encodedChain, base64.StdEncoding.EncodeToString(certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(payload))
	token.Header["x5c"] = encodedChain
	jws, err := token.SignedString(c[0].Key)
	require.NoError(t, err)
	return jws
}

func newTemplate(name string, isAuthority bool, oids ...asn1.ObjectIdentifier) *x509.Certificate {
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             SigningTime.AddDate(0, 0, -1),
		NotAfter:              SigningTime.AddDate(0, 0, 1),
		IsCA:                  isAuthority,
		BasicConstraintsValid: true,
	}
	for _, oid := range oids {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: oid, Value: asn1.NullBytes})
	}
	return template
}

func generateKey(t testing.TB) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}
