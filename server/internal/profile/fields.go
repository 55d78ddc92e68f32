package profile

import (
	"regexp"
	"strings"
	"unicode"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/model"
)

// Control characters, and format characters other than the two joiners that Indic scripts use.
var forbiddenNamePattern = regexp.MustCompile(`\p{Cc}|[^\P{Cf}\x{200C}\x{200D}]`)

// validateInput checks what the OpenAPI schema cannot express.
func validateInput(input apitypes.ProfileInput) error {
	name := collapseSpaces(input.DisplayName)
	if !strings.ContainsFunc(name, unicode.IsLetter) || forbiddenNamePattern.MatchString(name) {
		return apperror.ForField("displayName", apitypes.ErrorCodeInvalidName, "displayName needs a letter and no control character")
	}
	isAnswered := map[apitypes.PromptKey]bool{}
	for _, prompt := range input.Prompts {
		if isAnswered[prompt.Key] {
			return apperror.ForField("prompts", apitypes.ErrorCodeInvalidValue, "prompts repeats a key")
		}
		isAnswered[prompt.Key] = true
	}
	return nil
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func applyInput(profile model.Profile, input apitypes.ProfileInput) model.Profile {
	details := input.Details
	profile.DisplayName = collapseSpaces(input.DisplayName)
	profile.Gender = input.Gender
	profile.InterestedIn = input.InterestedIn
	profile.FamilyValues = input.FamilyValues
	profile.About = input.About
	profile.Prompts = input.Prompts
	profile.Traits = model.Traits{
		Intent:            input.Intent,
		Languages:         input.Languages,
		HeritageRegions:   input.HeritageRegions,
		Religion:          details.Religion,
		Diet:              details.Diet,
		MarriageTimeline:  details.MarriageTimeline,
		FamilyInvolvement: details.FamilyInvolvement,
	}
	profile.TamilFluency = details.TamilFluency
	profile.Relocation = details.Relocation
	profile.MaritalStatus = details.MaritalStatus
	profile.Children = details.Children
	profile.Education = details.Education
	profile.HeightCm = details.HeightCm
	profile.Occupation = nil
	if details.Occupation != nil && *details.Occupation != "" {
		profile.Occupation = details.Occupation
	}
	return profile
}

func toProfileInput(profile model.Profile) apitypes.ProfileInput {
	return apitypes.ProfileInput{
		DisplayName:     profile.DisplayName,
		Gender:          profile.Gender,
		InterestedIn:    profile.InterestedIn,
		City:            getCity(profile.Location),
		Intent:          profile.Intent,
		Languages:       profile.Languages,
		FamilyValues:    profile.FamilyValues,
		About:           profile.About,
		HeritageRegions: profile.HeritageRegions,
		Details:         toDetails(profile),
		Prompts:         profile.Prompts,
	}
}

func toDetails(profile model.Profile) apitypes.ProfileDetails {
	return apitypes.ProfileDetails{
		Religion:          profile.Religion,
		TamilFluency:      profile.TamilFluency,
		Diet:              profile.Diet,
		MarriageTimeline:  profile.MarriageTimeline,
		Relocation:        profile.Relocation,
		FamilyInvolvement: profile.FamilyInvolvement,
		MaritalStatus:     profile.MaritalStatus,
		Children:          profile.Children,
		Education:         profile.Education,
		Occupation:        profile.Occupation,
		HeightCm:          profile.HeightCm,
	}
}
