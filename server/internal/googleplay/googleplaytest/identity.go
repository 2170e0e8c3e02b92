package googleplaytest

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

const (
	serviceAccountEmail = "verifier@example.test"
	pushAccountEmail    = "push@example.test"
	pushAudience        = "https://api.example.test/notifications/google-play"
	accessToken         = "test-access-token"
	pushKeyID           = "test-push-key"
)

// RSA keys are slow to generate, so all stores of a test binary share them.
var (
	getServiceAccountKey = sync.OnceValue(GenerateKey)
	getPushKey           = sync.OnceValue(GenerateKey)
)

// GenerateKey returns an RSA key that no store trusts.
func GenerateKey() *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	return key
}

// SignPushToken returns the OIDC token of a push request. claimOverrides replaces its claims.
func (s *Store) SignPushToken(claimOverrides map[string]any) string {
	return s.SignPushTokenWithKey(getPushKey(), claimOverrides)
}

// SignPushTokenWithKey is SignPushToken with key in place of the published key.
func (s *Store) SignPushTokenWithKey(key *rsa.PrivateKey, claimOverrides map[string]any) string {
	claims := jwt.MapClaims{
		"iss":            "https://accounts.google.com",
		"aud":            pushAudience,
		"exp":            time.Now().Add(time.Hour).Unix(),
		"email":          pushAccountEmail,
		"email_verified": true,
	}
	maps.Copy(claims, claimOverrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = pushKeyID
	signedToken, err := token.SignedString(key)
	require.NoError(s.t, err)
	return signedToken
}

func (s *Store) encodeServiceAccount() []byte {
	keyDER, err := x509.MarshalPKCS8PrivateKey(getServiceAccountKey())
	require.NoError(s.t, err)
	keyFile, err := json.Marshal(map[string]string{
		"client_email": serviceAccountEmail,
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
	})
	require.NoError(s.t, err)
	return keyFile
}

func serveAccessToken(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims,
		func(*jwt.Token) (any, error) { return &getServiceAccountKey().PublicKey, nil },
		jwt.WithIssuer(serviceAccountEmail))
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		http.Error(writer, `{"error": "invalid_grant"}`, http.StatusBadRequest)
		return
	}
	writeJSON(writer, map[string]any{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
}

func serveKeySet(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, map[string]any{"keys": []map[string]string{{
		"kty": "RSA",
		"alg": "RS256",
		"kid": pushKeyID,
		"n":   base64.RawURLEncoding.EncodeToString(getPushKey().N.Bytes()),
		"e":   "AQAB",
	}}})
}
