package studydata

import (
	"time"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

const (
	minClientYear = 1970
	maxClientYear = 9999
)

var errTimeOutOfRange = apperror.New(api.ErrorCodeInvalidRequest, "a time's year must be from 1970 to 9999")

// normalizeClientTimes converts each non-nil time to UTC with the millisecond precision of its
// column, so that it compares equal to its stored value: MySQL rounds excess digits, MariaDB truncates.
func normalizeClientTimes(times ...*time.Time) error {
	for _, clientTime := range times {
		if clientTime == nil {
			continue
		}
		*clientTime = clientTime.UTC().Truncate(time.Millisecond)
		if year := clientTime.Year(); year < minClientYear || year > maxClientYear {
			return errTimeOutOfRange
		}
	}
	return nil
}
