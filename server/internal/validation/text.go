// Package validation normalises client input and checks it against the OpenAPI schemas.
package validation

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeText converts text to NFC and trims it. Text with no visible character becomes empty.
func NormalizeText(text string) string {
	if !strings.ContainsFunc(text, isVisible) {
		return ""
	}
	return strings.TrimSpace(norm.NFC.String(text))
}

func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cf, unicode.Variation_Selector,
		unicode.Other_Default_Ignorable_Code_Point)
}
