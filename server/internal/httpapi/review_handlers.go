package httpapi

import "context"

func (s *Server) ListVerificationQueue(ctx context.Context, request ListVerificationQueueRequestObject) (ListVerificationQueueResponseObject, error) {
	queue, err := s.Verifications.ListQueue(ctx, getUserID(ctx), request.Params.Cursor)
	return ListVerificationQueue200JSONResponse(queue), err
}

func (s *Server) GetVerificationCase(ctx context.Context, request GetVerificationCaseRequestObject) (GetVerificationCaseResponseObject, error) {
	verificationCase, err := s.Verifications.GetCase(ctx, getUserID(ctx), request.VerificationID)
	return GetVerificationCase200JSONResponse(verificationCase), err
}

func (s *Server) GetVerificationSelfie(ctx context.Context, request GetVerificationSelfieRequestObject) (GetVerificationSelfieResponseObject, error) {
	image, err := s.Verifications.ReadSelfie(ctx, getUserID(ctx), request.VerificationID)
	return GetVerificationSelfie200ImageJpegResponse{newImageResponse(image)}, err
}

func (s *Server) GetVerificationPhoto(ctx context.Context, request GetVerificationPhotoRequestObject) (GetVerificationPhotoResponseObject, error) {
	image, err := s.Verifications.ReadCasePhoto(ctx, getUserID(ctx), request.VerificationID, request.PhotoID)
	return GetVerificationPhoto200ImageJpegResponse{newImageResponse(image)}, err
}

func (s *Server) DecideVerification(ctx context.Context, request DecideVerificationRequestObject) (DecideVerificationResponseObject, error) {
	return DecideVerification204Response{}, s.Verifications.Decide(ctx, getUserID(ctx), request.VerificationID, *request.Body)
}
