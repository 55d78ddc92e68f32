package httpapi

import (
	"context"

	"kurinji/server/internal/profile"
)

func (s *Server) SaveProfile(ctx context.Context, request SaveProfileRequestObject) (SaveProfileResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Profiles.Save(ctx, getUserID(ctx), *request.Body))
	return SaveProfile200JSONResponse{me}, err
}

func (s *Server) PublishProfile(ctx context.Context, _ PublishProfileRequestObject) (PublishProfileResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Profiles.Publish(ctx, getUserID(ctx)))
	return PublishProfile200JSONResponse{me}, err
}

func (s *Server) PreviewProfile(ctx context.Context, request PreviewProfileRequestObject) (PreviewProfileResponseObject, error) {
	preview, err := s.Profiles.Preview(ctx, getUserID(ctx), request.Params.Audience)
	return PreviewProfile200JSONResponse(preview), err
}

func (s *Server) UpdateLocation(ctx context.Context, request UpdateLocationRequestObject) (UpdateLocationResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Profiles.UpdateCoordinates(ctx, getUserID(ctx), *request.Body))
	return UpdateLocation200JSONResponse{me}, err
}

func (s *Server) ClearLocation(ctx context.Context, _ ClearLocationRequestObject) (ClearLocationResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Profiles.ClearCoordinates(ctx, getUserID(ctx)))
	return ClearLocation200JSONResponse{me}, err
}

func (s *Server) SearchCities(_ context.Context, request SearchCitiesRequestObject) (SearchCitiesResponseObject, error) {
	return SearchCities200JSONResponse(profile.SearchCities(request.Params)), nil
}
