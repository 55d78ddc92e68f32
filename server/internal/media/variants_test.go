package media_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/media"
)

func convertUpload(t *testing.T, upload []byte) []byte {
	t.Helper()
	file, err := media.ConvertToJPEG(t.Context(), upload)
	require.NoError(t, err)
	return file
}

func createVariants(t *testing.T, picture image.Image) media.Variants {
	t.Helper()
	variants, err := media.CreateVariants(t.Context(), encodeImage(t, picture, imaging.PNG))
	require.NoError(t, err)
	return variants
}

func TestEveryEXIFOrientationIsApplied(t *testing.T) {
	for orientation, expectedMark := range map[byte]image.Point{
		1: {0, 0}, 2: {31, 0}, 3: {31, 15}, 4: {0, 15}, 5: {0, 0}, 6: {15, 0}, 7: {15, 31}, 8: {0, 31},
	} {
		for layout, upload := range newTaggedFiles(t, orientation) {
			upright := decodeJPEG(t, convertUpload(t, upload))

			assert.Greater(t, getBrightness(upright, expectedMark), uint8(200), "%s, orientation %d", layout, orientation)
			assert.Equal(t, orientation >= 5, upright.Bounds().Dy() == 32, "%s, orientation %d", layout, orientation)
		}
	}
}

func TestNoVariantKeepsMetadata(t *testing.T) {
	upload := newTaggedFiles(t, 1)["JPEG with XMP first"]

	variants, err := media.CreateVariants(t.Context(), upload)

	require.NoError(t, err)
	for _, file := range [][]byte{variants.Full, variants.Card, variants.Thumbnail, variants.Blur, convertUpload(t, upload)} {
		assert.NotRegexp(t, "Exif|GPSLatitude", string(file))
	}
}

func TestTransparencyBecomesWhite(t *testing.T) {
	for _, width := range []int{8, 3400} {
		upload := encodeImage(t, imaging.New(width, 8, color.Transparent), imaging.PNG)

		assert.Equal(t, uint8(255), getBrightness(decodeJPEG(t, convertUpload(t, upload)), image.Point{}), width)
	}
}

func TestVariantsShrinkAndNeverEnlarge(t *testing.T) {
	for width, expected := range map[int][]int{20_000: {1600, 960, 320}, 1000: {1000, 960, 320}, 100: {100, 100, 100}} {
		variants := createVariants(t, imaging.New(width, 1, color.White))

		actual := lists.Map([][]byte{variants.Full, variants.Card, variants.Thumbnail}, func(file []byte) int { return decodeJPEG(t, file).Bounds().Dx() })

		assert.Equal(t, expected, actual)
	}
}

func TestBlurCopyHoldsNoDetailFinerThanATenthOfTheWidth(t *testing.T) {
	background, detail := imaging.New(300, 30, color.Black), imaging.New(10, 10, color.White)

	first := createVariants(t, imaging.Paste(background, detail, image.Pt(122, 2)))
	second := createVariants(t, imaging.Paste(background, detail, image.Pt(138, 18)))

	require.NotEqual(t, first.Thumbnail, second.Thumbnail)
	assert.Equal(t, first.Blur, second.Blur)
}

func TestFormatAndSizeAreCheckedBeforeDecoding(t *testing.T) {
	for name, test := range map[string]struct {
		upload   []byte
		expected apitypes.ErrorCode
	}{
		"over 15 MB":                   {make([]byte, 15<<20+1), "payload_too_large"},
		"over 52 megapixels":           {newPNGHeader(8000, 6501), "image_too_large"},
		"over 20,000 pixels a side":    {newPNGHeader(1, 20_001), "image_too_large"},
		"50 megapixels, but truncated": {newPNGHeader(8192, 6144), "invalid_image"},
		"GIF":                          {encodeImage(t, newMarkedImage(), imaging.GIF), "invalid_image"},
		"TIFF":                         {encodeImage(t, newMarkedImage(), imaging.TIFF), "invalid_image"},
	} {
		_, err := media.CreateVariants(t.Context(), test.upload)

		assert.ErrorContains(t, err, string(test.expected), name)
	}
}
