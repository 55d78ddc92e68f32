package media

import (
	"bytes"
	"context"
	"errors"
	"image"

	"github.com/disintegration/imaging"
)

const (
	fullSidePixels      = 1600
	cardSidePixels      = 960
	thumbnailSidePixels = 320
	clearQuality        = 80

	// The blur copy starts from a reduction so small that no facial detail is left to recover.
	blurSourceWidth = 10
	blurWidth       = 240
	blurMaxHeight   = 480
	blurSigma       = 12
	blurQuality     = 90
)

// Variants are the JPEG files made from one upload. None holds the upload's metadata.
type Variants struct {
	Full      []byte
	Card      []byte
	Thumbnail []byte
	Blur      []byte
}

// CreateVariants converts an uploaded JPEG or PNG.
func CreateVariants(ctx context.Context, upload []byte) (Variants, error) {
	full, err := decodeUpright(ctx, upload)
	if err != nil {
		return Variants{}, err
	}
	card := imaging.Fit(full, cardSidePixels, cardSidePixels, imaging.CatmullRom)
	thumbnail := imaging.Fit(card, thumbnailSidePixels, thumbnailSidePixels, imaging.CatmullRom)

	fullFile, fullErr := encodeJPEG(full, clearQuality)
	cardFile, cardErr := encodeJPEG(card, clearQuality)
	thumbnailFile, thumbnailErr := encodeJPEG(thumbnail, clearQuality)
	blurFile, blurErr := encodeJPEG(blurImage(thumbnail), blurQuality)
	variants := Variants{Full: fullFile, Card: cardFile, Thumbnail: thumbnailFile, Blur: blurFile}
	return variants, errors.Join(fullErr, cardErr, thumbnailErr, blurErr)
}

// ConvertToJPEG returns only the full-size variant of an upload.
func ConvertToJPEG(ctx context.Context, upload []byte) ([]byte, error) {
	full, err := decodeUpright(ctx, upload)
	if err != nil {
		return nil, err
	}
	return encodeJPEG(full, clearQuality)
}

func blurImage(picture *image.NRGBA) *image.NRGBA {
	height := min(max(blurWidth*picture.Rect.Dy()/picture.Rect.Dx(), 1), blurMaxHeight)
	reduced := imaging.Resize(picture, blurSourceWidth, max(height*blurSourceWidth/blurWidth, 1), imaging.Box)
	return imaging.Blur(imaging.Resize(reduced, blurWidth, height, imaging.Linear), blurSigma)
}

func encodeJPEG(picture image.Image, quality int) ([]byte, error) {
	var buffer bytes.Buffer
	err := imaging.Encode(&buffer, picture, imaging.JPEG, imaging.JPEGQuality(quality))
	return buffer.Bytes(), err
}
