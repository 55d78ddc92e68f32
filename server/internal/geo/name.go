package geo

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Letters that have no Unicode decomposition, and that people type without their stroke.
var letterReplacer = strings.NewReplacer("ø", "o", "æ", "ae", "ß", "ss", "ł", "l", "đ", "d", "ı", "i")

// NormalizeName reduces a place name to a key that ignores case, accents, spaces and punctuation.
// Tamil vowel signs are combining marks too, and are kept.
func NormalizeName(name string) string {
	return letterReplacer.Replace(strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Digit, unicode.Tamil) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKD.String(name)))
}
