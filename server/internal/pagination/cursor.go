// Package pagination reads lists a page at a time, behind encrypted cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/keyring"
)

var errInvalidCursor = apperror.ForField("cursor", apitypes.ErrorCodeInvalidValue, "cursor was not issued by this server")

// EncodeCursor encrypts a position, because it can hold the id of a hidden member.
func EncodeCursor(keys *keyring.Keyring, position any) (*string, error) {
	plaintext, err := json.Marshal(position)
	if err != nil {
		return nil, err
	}
	return new(base64.RawURLEncoding.EncodeToString(keys.Encrypt(plaintext))), nil
}

// DecodeCursor reverses EncodeCursor. A nil cursor, the first page, gives a nil position.
func DecodeCursor[Position any](keys *keyring.Keyring, cursor *string) (*Position, error) {
	if cursor == nil {
		return nil, nil
	}
	ciphertext, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil {
		return nil, errInvalidCursor
	}
	plaintext, err := keys.Decrypt(ciphertext)
	if err != nil {
		return nil, errInvalidCursor
	}
	var position Position
	if err := json.Unmarshal(plaintext, &position); err != nil {
		return nil, errInvalidCursor
	}
	return &position, nil
}
