package httpapi

import "context"

func (s *Server) GetVerification(ctx context.Context, _ GetVerificationRequestObject) (GetVerificationResponseObject, error) {
	status, err := s.Verifications.GetStatus(ctx, getUserID(ctx))
	return GetVerification200JSONResponse(status), err
}

func (s *Server) IssueGesture(ctx context.Context, _ IssueGestureRequestObject) (IssueGestureResponseObject, error) {
	gesture, err := s.Verifications.IssueGesture(ctx, getUserID(ctx))
	return IssueGesture200JSONResponse(gesture), err
}

func (s *Server) SubmitVerification(ctx context.Context, request SubmitVerificationRequestObject) (SubmitVerificationResponseObject, error) {
	form, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	status, err := s.Verifications.Submit(ctx, getUserID(ctx), form["image"])
	return SubmitVerification200JSONResponse(status), err
}
