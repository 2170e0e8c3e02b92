package verse

import (
	"fmt"

	"biblefamilytree/server/api"
	"biblefamilytree/server/internal/apperror"
)

const maxPassageLength = 200

// Reference names the verses From to To, inclusive, of one chapter. Book is a USFM code.
type Reference struct {
	Book    string
	Chapter int
	From    int
	To      int
}

// resolveBook validates the reference and returns its book.
func (r Reference) resolveBook() (book, error) {
	referencedBook, isKnown := findBook(r.Book)
	switch {
	case !isKnown:
		return book{}, apperror.New(api.ErrorCodeUnknownBook, "book must be a USFM code such as GEN or 1CH")
	case r.Chapter < 1 || r.From < 1:
		return book{}, apperror.New(api.ErrorCodeInvalidVerseRange, "chapter and from must be at least 1")
	case r.To < r.From:
		return book{}, apperror.New(api.ErrorCodeInvalidVerseRange, "to must not be less than from")
	case r.To-r.From >= maxPassageLength:
		message := fmt.Sprintf("from and to must span at most %d verses", maxPassageLength)
		return book{}, apperror.New(api.ErrorCodeInvalidVerseRange, message)
	case r.Chapter > referencedBook.chapterCount:
		message := fmt.Sprintf("%s ends at chapter %d", referencedBook.name, referencedBook.chapterCount)
		return book{}, apperror.New(api.ErrorCodeVerseNotFound, message)
	}
	return referencedBook, nil
}

func (r Reference) formatLabel(bookName string) string {
	if r.From == r.To {
		return fmt.Sprintf("%s %d:%d", bookName, r.Chapter, r.From)
	}
	return fmt.Sprintf("%s %d:%d-%d", bookName, r.Chapter, r.From, r.To)
}
