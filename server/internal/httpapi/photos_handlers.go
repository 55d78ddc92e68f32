package httpapi

import (
	"context"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/validation"
)

func (s *Server) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	form, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	for field, schemaName := range map[string]string{"visibility": "PhotoVisibility", "clientId": "ClientId"} {
		if value, isPresent := form[field]; isPresent {
			if err := validation.ValidateField(field, string(value), schemaName); err != nil {
				return nil, err
			}
		}
	}
	uploaded, err := s.Photos.Upload(ctx, getUserID(ctx), photo.Upload{
		Image: form["image"], Visibility: apitypes.PhotoVisibility(form["visibility"]), ClientID: string(form["clientId"]),
	})
	return UploadPhoto201JSONResponse(uploaded), err
}

func (s *Server) GetPhoto(ctx context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	image, err := s.Photos.ReadImage(ctx, getUserID(ctx), request.PhotoID, request.Params)
	response := newImageResponse(image.Data)
	if image.IsPublic {
		response.Headers.CacheControl = "private, max-age=3600"
	}
	return GetPhoto200ImageJpegResponse{response}, err
}

func (s *Server) UpdatePhoto(ctx context.Context, request UpdatePhotoRequestObject) (UpdatePhotoResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Photos.SetVisibility(ctx, getUserID(ctx), request.PhotoID, request.Body.Visibility))
	return UpdatePhoto200JSONResponse{me}, err
}

func (s *Server) DeletePhoto(ctx context.Context, request DeletePhotoRequestObject) (DeletePhotoResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Photos.Delete(ctx, getUserID(ctx), request.PhotoID))
	return DeletePhoto200JSONResponse{me}, err
}

func (s *Server) ReorderPhotos(ctx context.Context, request ReorderPhotosRequestObject) (ReorderPhotosResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Photos.Reorder(ctx, getUserID(ctx), request.Body.PhotoIds))
	return ReorderPhotos200JSONResponse{me}, err
}

func (s *Server) ListPhotoAccess(ctx context.Context, request ListPhotoAccessRequestObject) (ListPhotoAccessResponseObject, error) {
	page, err := s.Profiles.ListPhotoAccess(ctx, getUserID(ctx), request.Params)
	return ListPhotoAccess200JSONResponse(page), err
}

func (s *Server) SetPhotoAccess(ctx context.Context, request SetPhotoAccessRequestObject) (SetPhotoAccessResponseObject, error) {
	return SetPhotoAccess204Response{}, s.Photos.SetAccess(ctx, getUserID(ctx), request.UserID, apitypes.PhotoAccessState(request.Body.State))
}

func (s *Server) RequestPhotoAccess(ctx context.Context, request RequestPhotoAccessRequestObject) (RequestPhotoAccessResponseObject, error) {
	return RequestPhotoAccess204Response{}, s.Photos.RequestAccess(ctx, getUserID(ctx), request.UserID)
}
