// Package keyring hashes and encrypts with keys that are kept outside the database.
package keyring

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
)

// Keyring holds the keys derived from the operator's data secret.
type Keyring struct {
	hashKey []byte
	aead    cipher.AEAD
}

// New derives independent hashing and encryption keys from secret.
func New(secret string) (*Keyring, error) {
	block, err := aes.NewCipher(computeHMAC([]byte(secret), []byte("encryption")))
	if err != nil {
		return nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, err
	}
	return &Keyring{hashKey: computeHMAC([]byte(secret), []byte("hashing")), aead: aead}, nil
}

// Hash returns the keyed hash of data. A plain hash of a phone number could be reversed by enumeration.
func (k *Keyring) Hash(data []byte) []byte {
	return computeHMAC(k.hashKey, data)
}

// HashIdentifier hashes a normalised email address or phone number.
// The result equals Hash of the SHA-256 digest that the app sends for the same contact.
func (k *Keyring) HashIdentifier(identifier string) []byte {
	digest := sha256.Sum256([]byte(identifier))
	return k.Hash(digest[:])
}

// Encrypt returns the authenticated ciphertext of plaintext.
func (k *Keyring) Encrypt(plaintext []byte) []byte {
	return k.aead.Seal(nil, nil, plaintext, nil)
}

// Decrypt reverses Encrypt, and fails when ciphertext was altered.
func (k *Keyring) Decrypt(ciphertext []byte) ([]byte, error) {
	return k.aead.Open(nil, nil, ciphertext, nil)
}

func computeHMAC(key, data []byte) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write(data)
	return mac.Sum(nil)
}
