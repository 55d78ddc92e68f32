package httpapi

import (
	"bytes"
	"context"
)

func (s *Server) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	me, err := s.Accounts.GetMe(ctx, getUserID(ctx))
	return GetMe200JSONResponse{CurrentMeJSONResponse(me)}, err
}

func (s *Server) UpdateAccount(ctx context.Context, request UpdateAccountRequestObject) (UpdateAccountResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Auth.UpdateAccount(ctx, getUserID(ctx), *request.Body))
	return UpdateAccount200JSONResponse{me}, err
}

func (s *Server) VerifyIdentifier(ctx context.Context, request VerifyIdentifierRequestObject) (VerifyIdentifierResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Auth.VerifyIdentifier(ctx, getUserID(ctx), *request.Body))
	return VerifyIdentifier200JSONResponse{me}, err
}

func (s *Server) SubmitReceipt(ctx context.Context, request SubmitReceiptRequestObject) (SubmitReceiptResponseObject, error) {
	me, err := s.getMeAfter(ctx, s.Billing.SubmitReceipt(ctx, getUserID(ctx), request.Body.Receipt))
	return SubmitReceipt200JSONResponse{me}, err
}

func (s *Server) GetCounts(ctx context.Context, _ GetCountsRequestObject) (GetCountsResponseObject, error) {
	counts, err := s.Accounts.GetCounts(ctx, getUserID(ctx))
	return GetCounts200JSONResponse(counts), err
}

func (s *Server) RegisterPushToken(ctx context.Context, request RegisterPushTokenRequestObject) (RegisterPushTokenResponseObject, error) {
	return RegisterPushToken204Response{}, s.Auth.RegisterPushToken(ctx, getPrincipal(ctx).SessionID, request.Body.Token)
}

func (s *Server) SignOutEverywhere(ctx context.Context, _ SignOutEverywhereRequestObject) (SignOutEverywhereResponseObject, error) {
	return SignOutEverywhere204Response{}, s.Auth.SignOutEverywhere(ctx, getUserID(ctx))
}

func (s *Server) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, s.Accounts.Delete(ctx, getUserID(ctx))
}

func (s *Server) ExportAccount(ctx context.Context, _ ExportAccountRequestObject) (ExportAccountResponseObject, error) {
	archive, err := s.Accounts.Export(ctx, getUserID(ctx))
	return ExportAccount200ApplicationZipResponse{ArchiveApplicationZipResponse{Body: bytes.NewReader(archive), ContentLength: int64(len(archive))}}, err
}

// getMeAfter responds to a change of the caller's own data with the account as it is now.
func (s *Server) getMeAfter(ctx context.Context, changeErr error) (CurrentMeJSONResponse, error) {
	if changeErr != nil {
		return CurrentMeJSONResponse{}, changeErr
	}
	me, err := s.Accounts.GetMe(ctx, getUserID(ctx))
	return CurrentMeJSONResponse(me), err
}
