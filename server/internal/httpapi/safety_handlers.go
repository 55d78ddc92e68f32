package httpapi

import "context"

func (s *Server) ListBlocks(ctx context.Context, request ListBlocksRequestObject) (ListBlocksResponseObject, error) {
	page, err := s.Matches.ListBlocks(ctx, getUserID(ctx), request.Params.Cursor)
	return ListBlocks200JSONResponse(page), err
}

func (s *Server) BlockMember(ctx context.Context, request BlockMemberRequestObject) (BlockMemberResponseObject, error) {
	return BlockMember204Response{}, s.Matches.Block(ctx, getUserID(ctx), *request.Body)
}

func (s *Server) UnblockMember(ctx context.Context, request UnblockMemberRequestObject) (UnblockMemberResponseObject, error) {
	return UnblockMember204Response{}, s.Matches.Unblock(ctx, getUserID(ctx), request.BlockID)
}

func (s *Server) ReportMember(ctx context.Context, request ReportMemberRequestObject) (ReportMemberResponseObject, error) {
	return ReportMember204Response{}, s.Moderation.Report(ctx, getUserID(ctx), *request.Body)
}
