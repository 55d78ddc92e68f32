package httpapi

import "context"

func (s *Server) LikeMember(ctx context.Context, request LikeMemberRequestObject) (LikeMemberResponseObject, error) {
	result, err := s.Matches.Like(ctx, getUserID(ctx), request.UserID)
	return LikeMember200JSONResponse(result), err
}

func (s *Server) PassMember(ctx context.Context, request PassMemberRequestObject) (PassMemberResponseObject, error) {
	return PassMember204Response{}, s.Matches.Pass(ctx, getUserID(ctx), request.UserID)
}

func (s *Server) UndoPass(ctx context.Context, request UndoPassRequestObject) (UndoPassResponseObject, error) {
	return UndoPass204Response{}, s.Matches.UndoPass(ctx, getUserID(ctx), request.UserID)
}

func (s *Server) ResetPasses(ctx context.Context, _ ResetPassesRequestObject) (ResetPassesResponseObject, error) {
	return ResetPasses204Response{}, s.Matches.ResetPasses(ctx, getUserID(ctx))
}

func (s *Server) ListReceivedLikes(ctx context.Context, request ListReceivedLikesRequestObject) (ListReceivedLikesResponseObject, error) {
	page, err := s.Matches.ListReceivedLikes(ctx, getUserID(ctx), request.Params.Cursor)
	return ListReceivedLikes200JSONResponse(page), err
}

func (s *Server) GetReceivedLike(ctx context.Context, request GetReceivedLikeRequestObject) (GetReceivedLikeResponseObject, error) {
	like, err := s.Matches.GetReceivedLike(ctx, getUserID(ctx), request.LikeID)
	return GetReceivedLike200JSONResponse(like), err
}

func (s *Server) GetReceivedLikeImage(ctx context.Context, request GetReceivedLikeImageRequestObject) (GetReceivedLikeImageResponseObject, error) {
	image, err := s.Matches.ReadReceivedLikeImage(ctx, getUserID(ctx), request.LikeID)
	return GetReceivedLikeImage200ImageJpegResponse{newImageResponse(image)}, err
}

func (s *Server) AnswerReceivedLike(ctx context.Context, request AnswerReceivedLikeRequestObject) (AnswerReceivedLikeResponseObject, error) {
	result, err := s.Matches.AnswerReceivedLike(ctx, getUserID(ctx), request.LikeID, request.Body.IsLike)
	return AnswerReceivedLike200JSONResponse(result), err
}
