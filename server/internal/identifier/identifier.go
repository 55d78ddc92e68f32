// Package identifier normalises email addresses and phone numbers as people type and paste them.
// The app's utils/identifier.ts must give the same results; both are tested on testdata/vectors.json.
package identifier

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
)

// Identifier is a lower-case email address or an E.164 phone number.
type Identifier struct {
	Kind  apitypes.IdentifierKind
	Value string
}

var (
	errInvalid = apperror.ForField("identifier", apitypes.ErrorCodeInvalidIdentifier,
		"identifier is neither an email address nor a possible phone number")

	emailPattern = regexp.MustCompile(`^[a-z0-9_%+'-]+(\.[a-z0-9_%+'-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$`)
	// The first run of digits and separators, which leaves out a label or an extension.
	phonePattern     = regexp.MustCompile(`\+?[\s(]*\d[\d\s().\p{Pd}/]*`)
	separatorPattern = regexp.MustCompile(`[^+\d]`)
)

// Parse normalises input. country is the ISO 3166 code assumed for a number in national format.
func Parse(input, country string) (Identifier, error) {
	cleaned := cleanText(input)
	if strings.Contains(cleaned, "@") {
		return parseEmail(cleaned)
	}
	return parsePhone(cleaned, strings.ToUpper(country))
}

// ExtractDigits returns the digits of input in ASCII, whichever script they were typed in.
func ExtractDigits(input string) string {
	return strings.ReplaceAll(separatorPattern.ReplaceAllString(cleanText(input), ""), "+", "")
}

func parseEmail(input string) (Identifier, error) {
	email := strings.ToLower(input)
	if !emailPattern.MatchString(email) {
		return Identifier{}, errInvalid
	}
	return Identifier{Kind: apitypes.IdentifierKindEmail, Value: email}, nil
}

func parsePhone(input, country string) (Identifier, error) {
	digits := separatorPattern.ReplaceAllString(phonePattern.FindString(input), "")
	number, err := phonenumbers.Parse(digits, country)
	// Validity depends on each library's copy of the numbering plans; a possible length does not.
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return Identifier{}, errInvalid
	}
	return Identifier{Kind: apitypes.IdentifierKindPhone, Value: phonenumbers.Format(number, phonenumbers.E164)}, nil
}

func cleanText(input string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		switch {
		case character >= '௦' && character <= '௯':
			return '0' + character - '௦'
		case unicode.Is(unicode.Cf, character):
			return -1
		default:
			return character
		}
	}, norm.NFKC.String(input)))
}
