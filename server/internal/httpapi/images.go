package httpapi

import (
	"bytes"
	"errors"
	"io"
	"mime/multipart"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
)

// readUploadForm returns the parts of a form by name. They stay in memory, so no image reaches a temporary file.
func readUploadForm(reader *multipart.Reader) (map[string][]byte, error) {
	parts := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err == nil {
			parts[part.FormName()], err = io.ReadAll(part)
		}
		if err != nil {
			return nil, convertBodyError(err)
		}
	}
	if _, hasImage := parts["image"]; !hasImage {
		return nil, apperror.ForField("image", apitypes.ErrorCodeRequired, "the form has no image part")
	}
	return parts, nil
}

// newImageResponse returns an image that no cache may keep.
func newImageResponse(data []byte) ImageImageJpegResponse {
	return ImageImageJpegResponse{
		Body: bytes.NewReader(data), ContentLength: int64(len(data)), Headers: ImageResponseHeaders{CacheControl: "no-store"},
	}
}
