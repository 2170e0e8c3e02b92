package httpapi_test

import (
	"testing"

	"biblefamilytree/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.Main(m)
}
