package httpapi

import "context"

func (s *Server) DiscoverMembers(ctx context.Context, request DiscoverMembersRequestObject) (DiscoverMembersResponseObject, error) {
	page, err := s.Discovery.Discover(ctx, getUserID(ctx), request.Params)
	return DiscoverMembers200JSONResponse(page), err
}

func (s *Server) GetMember(ctx context.Context, request GetMemberRequestObject) (GetMemberResponseObject, error) {
	member, err := s.Profiles.GetMember(ctx, getUserID(ctx), request.UserID)
	return GetMember200JSONResponse(member), err
}
