package httpapi

import "context"

func (s *Server) GetClientConfig(_ context.Context, _ GetClientConfigRequestObject) (GetClientConfigResponseObject, error) {
	return GetClientConfig200JSONResponse{IsPhoneAvailable: s.Auth.SMS != nil, ContactEmail: s.ContactEmail}, nil
}

func (s *Server) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	delivery, err := s.Auth.RequestCode(ctx, getClientAddress(ctx), *request.Body)
	return RequestCode200JSONResponse(delivery), err
}

func (s *Server) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	result, err := s.Auth.VerifyCode(ctx, *request.Body)
	return VerifyCode200JSONResponse(result), err
}

func (s *Server) CreateAccount(ctx context.Context, request CreateAccountRequestObject) (CreateAccountResponseObject, error) {
	tokens, err := s.Auth.CreateAccount(ctx, *request.Body)
	return CreateAccount201JSONResponse(tokens), err
}

func (s *Server) RefreshTokens(ctx context.Context, request RefreshTokensRequestObject) (RefreshTokensResponseObject, error) {
	tokens, err := s.Auth.Refresh(ctx, request.Body.RefreshToken)
	return RefreshTokens200JSONResponse(tokens), err
}

func (s *Server) SignOut(ctx context.Context, request SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, s.Auth.SignOut(ctx, request.Body.RefreshToken)
}
