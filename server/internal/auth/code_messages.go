package auth

import (
	"context"
	"fmt"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/identifier"
	"kurinji/server/internal/mail"
	"kurinji/server/internal/sms"
)

// A relative may see these on a lock screen or in a shared inbox, so they do not say what the code is for.
var codeTexts = map[apitypes.Locale]struct{ subject, body string }{
	apitypes.LocaleEn: {
		subject: "Your sign-in code",
		body:    "%s is your sign-in code. It works for 10 minutes. Don't share it with anyone.",
	},
	apitypes.LocaleTa: {
		subject: "உங்கள் உள்நுழைவுக் குறியீடு",
		body:    "%s உங்கள் உள்நுழைவுக் குறியீடு. இது 10 நிமிடங்கள் செல்லுபடியாகும். யாருடனும் பகிர வேண்டாம்.",
	},
}

func (s *Service) sendCode(ctx context.Context, id identifier.Identifier, code string, locale apitypes.Locale) error {
	texts := codeTexts[locale]
	body := fmt.Sprintf(texts.body, code)
	if id.Kind == apitypes.IdentifierKindPhone {
		return s.SMS.SendSMS(ctx, sms.Message{To: id.Value, Body: body})
	}
	return s.Mail.SendMail(ctx, mail.Message{To: id.Value, Subject: texts.subject, Body: body})
}
