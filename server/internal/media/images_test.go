package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"slices"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

const (
	jpegHeaderLength = 2
	// The PNG signature and the IHDR chunk.
	pngHeaderLength = 33
)

func encodeImage(t require.TestingT, picture image.Image, format imaging.Format) []byte {
	var file bytes.Buffer
	require.NoError(t, imaging.Encode(&file, picture, format))
	return file.Bytes()
}

func decodeJPEG(t require.TestingT, file []byte) image.Image {
	picture, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	return picture
}

func getBrightness(picture image.Image, point image.Point) uint8 {
	return color.GrayModel.Convert(picture.At(point.X, point.Y)).(color.Gray).Y
}

// newMarkedImage returns a black image of 32 by 16 pixels with a white top left corner.
func newMarkedImage() image.Image {
	return imaging.Paste(imaging.New(32, 16, color.Black), imaging.New(8, 8, color.White), image.Point{})
}

// newEXIF returns a big-endian TIFF header and one directory that holds the Orientation tag.
func newEXIF(orientation byte) []byte {
	return []byte{'M', 'M', 0, 42, 0, 0, 0, 8, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
}

func newJPEGSegment(content string) []byte {
	return append(binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(content)+2)), content...)
}

func newPNGChunk(name string, content []byte) []byte {
	chunk := append([]byte(name), content...)
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(content))), binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk)))
}

// newTaggedFiles returns the marked image with an EXIF orientation, in each layout that phones and editors save.
func newTaggedFiles(t require.TestingT, orientation byte) map[string][]byte {
	jpegFile, pngFile := encodeImage(t, newMarkedImage(), imaging.JPEG), encodeImage(t, newMarkedImage(), imaging.PNG)
	exifSegment := newJPEGSegment("Exif\x00\x00" + string(newEXIF(orientation)))
	xmpSegment := newJPEGSegment("http://ns.adobe.com/xap/1.0/\x00<exif:GPSLatitude>9,39.7N</exif:GPSLatitude>")
	return map[string][]byte{
		"JPEG":                slices.Concat(jpegFile[:jpegHeaderLength], exifSegment, jpegFile[jpegHeaderLength:]),
		"JPEG with XMP first": slices.Concat(jpegFile[:jpegHeaderLength], xmpSegment, exifSegment, jpegFile[jpegHeaderLength:]),
		"PNG":                 slices.Concat(pngFile[:pngHeaderLength], newPNGChunk("eXIf", newEXIF(orientation)), pngFile[pngHeaderLength:]),
	}
}

// newPNGHeader returns a file that declares a size and holds no pixels.
func newPNGHeader(width, height uint32) []byte {
	size := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	return append([]byte("\x89PNG\r\n\x1a\n"), newPNGChunk("IHDR", append(size, 8, 6, 0, 0, 0))...)
}
