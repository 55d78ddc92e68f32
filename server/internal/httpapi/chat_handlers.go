package httpapi

import (
	"context"

	"kurinji/server/internal/chat"
)

func (s *Server) SendFirstMessage(ctx context.Context, request SendFirstMessageRequestObject) (SendFirstMessageResponseObject, error) {
	result, err := s.Chat.SendFirst(ctx, getUserID(ctx), request.UserID, chat.Draft{ClientID: request.Body.ClientID, Body: request.Body.Body})
	return SendFirstMessage200JSONResponse(result), err
}

func (s *Server) ListMessageRequests(ctx context.Context, request ListMessageRequestsRequestObject) (ListMessageRequestsResponseObject, error) {
	page, err := s.Chat.ListRequests(ctx, getUserID(ctx), request.Params.Cursor)
	return ListMessageRequests200JSONResponse(page), err
}

func (s *Server) AcceptMessageRequest(ctx context.Context, request AcceptMessageRequestRequestObject) (AcceptMessageRequestResponseObject, error) {
	conversationID, err := s.Chat.AcceptRequest(ctx, getUserID(ctx), request.RequestID)
	return AcceptMessageRequest200JSONResponse{ConversationID: conversationID}, err
}

func (s *Server) DeclineMessageRequest(ctx context.Context, request DeclineMessageRequestRequestObject) (DeclineMessageRequestResponseObject, error) {
	return DeclineMessageRequest204Response{}, s.Chat.DeclineRequest(ctx, getUserID(ctx), request.RequestID)
}

func (s *Server) ListConversations(ctx context.Context, request ListConversationsRequestObject) (ListConversationsResponseObject, error) {
	page, err := s.Chat.ListConversations(ctx, getUserID(ctx), request.Params)
	return ListConversations200JSONResponse(page), err
}

func (s *Server) GetConversation(ctx context.Context, request GetConversationRequestObject) (GetConversationResponseObject, error) {
	conversation, err := s.Chat.GetConversation(ctx, getUserID(ctx), request.ConversationID)
	return GetConversation200JSONResponse(conversation), err
}

func (s *Server) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	page, err := s.Chat.ListMessages(ctx, getUserID(ctx), request.ConversationID, request.Params.Cursor)
	return ListMessages200JSONResponse(page), err
}

func (s *Server) WaiveFirstMove(ctx context.Context, request WaiveFirstMoveRequestObject) (WaiveFirstMoveResponseObject, error) {
	return WaiveFirstMove204Response{}, s.Matches.WaiveFirstMove(ctx, getUserID(ctx), request.ConversationID)
}

func (s *Server) Unmatch(ctx context.Context, request UnmatchRequestObject) (UnmatchResponseObject, error) {
	return Unmatch204Response{}, s.Matches.Unmatch(ctx, getUserID(ctx), request.ConversationID)
}
