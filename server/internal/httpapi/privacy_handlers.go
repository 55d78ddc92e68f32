package httpapi

import "context"

func (s *Server) UpdatePrivacy(ctx context.Context, request UpdatePrivacyRequestObject) (UpdatePrivacyResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Privacy.UpdateSettings(ctx, getUserID(ctx), *request.Body))
	return UpdatePrivacy200JSONResponse{me}, err
}

func (s *Server) ReplaceContactHashes(ctx context.Context, request ReplaceContactHashesRequestObject) (ReplaceContactHashesResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Privacy.ReplaceContactHashes(ctx, getUserID(ctx), request.Body.Hashes))
	return ReplaceContactHashes200JSONResponse{me}, err
}

func (s *Server) ListDenylistEntries(ctx context.Context, request ListDenylistEntriesRequestObject) (ListDenylistEntriesResponseObject, error) {
	page, err := s.Privacy.ListDenylistEntries(ctx, getUserID(ctx), request.Params.Cursor)
	return ListDenylistEntries200JSONResponse(page), err
}

func (s *Server) AddDenylistEntries(ctx context.Context, request AddDenylistEntriesRequestObject) (AddDenylistEntriesResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Privacy.AddDenylistEntries(ctx, getUserID(ctx), request.Body.Entries))
	return AddDenylistEntries200JSONResponse{me}, err
}

func (s *Server) RemoveDenylistEntry(ctx context.Context, request RemoveDenylistEntryRequestObject) (RemoveDenylistEntryResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Privacy.RemoveDenylistEntry(ctx, getUserID(ctx), request.EntryID))
	return RemoveDenylistEntry200JSONResponse{me}, err
}
