package testutil

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kurinji/server/dev/fakes"
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/geo"
	"kurinji/server/internal/identifier"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
)

// Chennai is where a new member lives.
var Chennai = geo.Point{Latitude: 13.09, Longitude: 80.28}

// User is a signed-in member or member of staff.
type User struct {
	*Client
	ID    uuid.UUID
	Email string
	// PhotoID is the blurred photo that CreateMember adds.
	PhotoID uuid.UUID
}

// NewEmail returns an address that has no account.
func NewEmail() string {
	return uuid.NewString() + "@example.com"
}

// HashContact returns the digest that the app sends for a normalised phone number or email address.
func HashContact(contact string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(contact)))
}

// NewProfileInput returns a valid body for saveProfile.
func NewProfileInput() JSON {
	return JSON{
		"displayName": "Yalini", "gender": "woman", "interestedIn": []any{"woman", "man"},
		"city": JSON{"name": "Chennai", "country": "IN"}, "intent": "marriage", "languages": []any{"ta"},
		"familyValues": "", "about": "", "heritageRegions": []any{}, "details": JSON{}, "prompts": []any{},
	}
}

// NewAccountInput returns a valid body for createAccount.
func NewAccountInput(signUpToken string) JSON {
	return JSON{"signUpToken": signUpToken, "birthDate": "2000-01-01", "acceptsTerms": true, "consentsToSensitiveData": true}
}

// NewDenylistInput returns a body for addDenylistEntries with entryCount different contacts.
func NewDenylistInput(entryCount int) JSON {
	var entries []JSON
	for range entryCount {
		entries = append(entries, JSON{"label": "Relative", "hashes": []string{HashContact(NewEmail())}})
	}
	return JSON{"entries": entries}
}

// RequestCode returns the one-time code that the server sends to an email address or phone number.
func (s *Server) RequestCode(t require.TestingT, address string) string {
	delivery := Decode[apitypes.CodeDelivery](t, s.Guest.Call(t, "requestCode", JSON{"identifier": address}))
	return s.Codes.GetLastCode(delivery.Identifier)
}

// SignIn requests a code and enters it.
func (s *Server) SignIn(t require.TestingT, address string) apitypes.SignInResult {
	return Decode[apitypes.SignInResult](t, s.Guest.Call(t, "verifyCode", JSON{"identifier": address, "code": s.RequestCode(t, address)}))
}

// SignUp creates an account through the sign-in operations.
func (s *Server) SignUp(t require.TestingT, address string) *User {
	input := NewAccountInput(*s.SignIn(t, address).SignUpToken)
	return s.NewUser(Decode[apitypes.Tokens](t, s.Guest.Call(t, "createAccount", input)), address)
}

// CreateAccount returns a member who has no profile yet.
func (s *Server) CreateAccount(t require.TestingT, email string) *User {
	user := model.User{ID: uuid.New(), Role: apitypes.RoleMember, Locale: apitypes.LocaleEn, BirthDate: new(StartTime.AddDate(-30, 0, 0))}
	require.NoError(t, s.Services.Auth.CreateUser(context.Background(), user, identifier.Identifier{Kind: apitypes.IdentifierKindEmail, Value: email}))
	return s.startSession(t, user.ID, email)
}

// CreateMember returns a published 30-year-old in Chennai, with one blurred photo and the default settings,
// who is interested in every gender. edits change the profile before it is stored.
func (s *Server) CreateMember(t require.TestingT, edits ...func(*model.Profile)) *User {
	return s.CreateMemberWithEmail(t, NewEmail(), edits...)
}

// CreateMembers returns count results of CreateMember.
func (s *Server) CreateMembers(t require.TestingT, count int) []*User {
	return RunConcurrently(count, func(int) *User { return s.CreateMember(t) })
}

// RemovePosition is an edit for CreateMember: a typed town and no coordinates.
func RemovePosition(row *model.Profile) {
	row.Location = model.Location{City: "Siruvilan", Country: "LK"}
}

// CreateMemberWithEmail is CreateMember for a given address.
func (s *Server) CreateMemberWithEmail(t require.TestingT, email string, edits ...func(*model.Profile)) *User {
	member := s.CreateAccount(t, email)
	// The row is inserted directly, because saveProfile loads the gazetteer, which takes seconds under -race.
	row := newProfile(member.ID)
	for _, edit := range edits {
		edit(&row)
	}
	row.SearchPosition = row.GetSearchPosition()
	require.NoError(t, s.DB.Create(&row).Error)
	uploaded, err := s.Services.Photos.Upload(context.Background(), member.ID, photo.Upload{Image: NewJPEG(t)})
	require.NoError(t, err)
	member.PhotoID = uploaded.ID
	return member
}

// CreateMemberWithSettings returns a member on Plus with the given privacy settings.
func (s *Server) CreateMemberWithSettings(t require.TestingT, settings JSON) *User {
	member := s.CreateMember(t)
	member.SubmitReceipt(t, fakes.ActiveReceipt)
	member.UpdatePrivacy(t, settings)
	return member
}

// CreateMatch returns two new members who have liked each other.
func (s *Server) CreateMatch(t require.TestingT) (first, second *User, conversationID uuid.UUID) {
	first, second = s.CreateMember(t), s.CreateMember(t)
	return first, second, first.MatchWith(t, second)
}

// CreateStaff returns a reviewer or a moderator.
func (s *Server) CreateStaff(t require.TestingT, role apitypes.Role) *User {
	email := NewEmail()
	userID, err := s.Services.Auth.GrantStaffRole(context.Background(), email, role)
	require.NoError(t, err)
	return s.startSession(t, userID, email)
}

// Verify takes a member through a submission and its approval.
func (s *Server) Verify(t require.TestingT, member *User) {
	s.CreateStaff(t, apitypes.RoleReviewer).MustCall(t, "decideVerification", member.SubmitSelfie(t), JSON{"isApproved": true})
}

// Suspend has a visible member reported and suspended for dayCount days.
func (s *Server) Suspend(t require.TestingT, member *User, dayCount int) {
	reportID := s.CreateMember(t).Report(t, member, apitypes.ReportReasonScam)
	s.CreateStaff(t, apitypes.RoleModerator).MustCall(t, "decideReport", reportID, JSON{"action": "suspend", "durationDays": dayCount})
}

// NewUser returns the holder of tokens.
func (s *Server) NewUser(tokens apitypes.Tokens, email string) *User {
	user := &User{Client: s.NewClient(""), ID: tokens.UserID, Email: email}
	user.storeTokens(tokens)
	return user
}

func (s *Server) startSession(t require.TestingT, userID uuid.UUID, email string) *User {
	tokens, err := s.Services.Auth.StartSession(context.Background(), userID)
	require.NoError(t, err)
	return s.NewUser(tokens, email)
}

func newProfile(userID uuid.UUID) model.Profile {
	return model.Profile{
		UserID:       userID,
		ActivityRank: model.NewActivityRank(StartTime),
		BirthDate:    StartTime.AddDate(-30, 0, 0),
		IsPublished:  true,
		Gender:       apitypes.GenderWoman,
		InterestedIn: []apitypes.Gender{apitypes.GenderWoman, apitypes.GenderMan, apitypes.GenderNonbinary},
		DisplayName:  "Yalini",
		Location: model.Location{
			Country: "IN", City: "Chennai", CityLatitude: &Chennai.Latitude, CityLongitude: &Chennai.Longitude,
			Latitude: &Chennai.Latitude, Longitude: &Chennai.Longitude,
		},
		Traits:  model.Traits{Intent: apitypes.IntentMarriage, Languages: []apitypes.Language{apitypes.LanguageTa}},
		Prompts: []apitypes.Prompt{},
	}
}
