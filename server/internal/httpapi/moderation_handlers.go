package httpapi

import "context"

func (s *Server) ListReportQueue(ctx context.Context, request ListReportQueueRequestObject) (ListReportQueueResponseObject, error) {
	queue, err := s.Moderation.ListQueue(ctx, getUserID(ctx), request.Params.Cursor)
	return ListReportQueue200JSONResponse(queue), err
}

func (s *Server) GetReportCase(ctx context.Context, request GetReportCaseRequestObject) (GetReportCaseResponseObject, error) {
	reportCase, err := s.Moderation.GetCase(ctx, getUserID(ctx), request.ReportID)
	return GetReportCase200JSONResponse(reportCase), err
}

func (s *Server) GetReportPhoto(ctx context.Context, request GetReportPhotoRequestObject) (GetReportPhotoResponseObject, error) {
	image, err := s.Moderation.ReadCasePhoto(ctx, getUserID(ctx), request.ReportID, request.PhotoID)
	return GetReportPhoto200ImageJpegResponse{newImageResponse(image)}, err
}

func (s *Server) RemoveReportPhoto(ctx context.Context, request RemoveReportPhotoRequestObject) (RemoveReportPhotoResponseObject, error) {
	return RemoveReportPhoto204Response{}, s.Moderation.RemovePhoto(ctx, getUserID(ctx), request.ReportID, request.PhotoID)
}

func (s *Server) DecideReport(ctx context.Context, request DecideReportRequestObject) (DecideReportResponseObject, error) {
	return DecideReport204Response{}, s.Moderation.Decide(ctx, getUserID(ctx), request.ReportID, *request.Body)
}

func (s *Server) ListSuspensions(ctx context.Context, request ListSuspensionsRequestObject) (ListSuspensionsResponseObject, error) {
	page, err := s.Moderation.ListSuspensions(ctx, getUserID(ctx), request.Params.Cursor)
	return ListSuspensions200JSONResponse(page), err
}

func (s *Server) LiftSuspension(ctx context.Context, request LiftSuspensionRequestObject) (LiftSuspensionResponseObject, error) {
	return LiftSuspension204Response{}, s.Moderation.LiftSuspension(ctx, getUserID(ctx), request.UserID)
}
