package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"kurinji/server/internal/app"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/config"
	"kurinji/server/internal/mail"
	"kurinji/server/internal/push"
	"kurinji/server/internal/sms"
	"kurinji/server/internal/webhook"
)

// runWithApp builds an instance with the real outside services.
func runWithApp(ctx context.Context, run func(*app.App) error) error {
	settings, err := config.Load[config.Production](env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, settings.Config, newDependencies(settings))
	if err != nil {
		return err
	}
	return errors.Join(run(instance), instance.Close())
}

func newDependencies(settings config.Production) app.Dependencies {
	dependencies := app.Dependencies{
		Clock:  clockwork.NewRealClock(),
		Logger: slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Mail: mail.SMTPSender{
			Host: settings.SMTPHost, Port: settings.SMTPPort, Username: settings.SMTPUsername, Password: settings.SMTPPassword, From: settings.MailFrom,
		},
		ReceiptVerifier: billing.UnavailableVerifier{},
		PollInterval:    app.DefaultPollInterval,
	}
	if settings.SMSWebhookURL != "" {
		dependencies.SMS = sms.WebhookSender{Client: webhook.Client{URL: settings.SMSWebhookURL, Secret: settings.WebhookSecret}}
	}
	if settings.PushWebhookURL != "" {
		dependencies.Push = push.WebhookGateway{Client: webhook.Client{URL: settings.PushWebhookURL, Secret: settings.WebhookSecret}}
	}
	return dependencies
}
