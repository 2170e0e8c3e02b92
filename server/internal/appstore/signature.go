package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// Apple's root also issues certificates to developers. These extensions mark the App Store's own.
var (
	receiptSigningOID     = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	developerRelationsOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload holds the field that every payload signed by the App Store has.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (p signedPayload) getSigningTime() time.Time {
	return time.UnixMilli(p.SignedDate)
}

type signedClaims interface {
	jwt.Claims
	getSigningTime() time.Time
}

// verifySignature decodes the compact JWS into claims and verifies that the App Store signed it.
func (c *Client) verifySignature(jws string, claims signedClaims) error {
	getLeafKey := func(token *jwt.Token) (any, error) {
		certificates, err := parseCertificateHeader(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		leaf, intermediate := certificates[0], certificates[1]
		return leaf.PublicKey, c.verifyChain(leaf, intermediate, claims.getSigningTime())
	}
	_, err := jwt.ParseWithClaims(jws, claims, getLeafKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}), jwt.WithoutClaimsValidation())
	if err != nil {
		return fmt.Errorf("verify JWS: %w", err)
	}
	return nil
}

// verifyChain checks validity at signedAt, because a receipt outlives the certificate that signed it.
func (c *Client) verifyChain(leaf, intermediate *x509.Certificate, signedAt time.Time) error {
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         c.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return fmt.Errorf("verify certificate chain: %w", err)
	}
	if !slices.ContainsFunc(chains, isAppStoreChain) {
		return errors.New("certificate chain lacks the App Store extensions")
	}
	return nil
}

func isAppStoreChain(chain []*x509.Certificate) bool {
	return len(chain) == chainLength &&
		hasExtension(chain[0], receiptSigningOID) &&
		hasExtension(chain[1], developerRelationsOID)
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(oid)
	})
}

func parseCertificateHeader(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	certificates := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if certificates[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return certificates, nil
}
