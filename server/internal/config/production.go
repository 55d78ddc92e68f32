package config

import "errors"

// Production adds the settings of the outside services, which the development entry point replaces.
type Production struct {
	Config
	SMTPHost       string `env:"SMTP_HOST,notEmpty"`
	SMTPPort       int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername   string `env:"SMTP_USERNAME,notEmpty"`
	SMTPPassword   string `env:"SMTP_PASSWORD,notEmpty"`
	MailFrom       string `env:"MAIL_FROM,notEmpty"`
	SMSWebhookURL  string `env:"SMS_WEBHOOK_URL"`
	PushWebhookURL string `env:"PUSH_WEBHOOK_URL"`
	WebhookSecret  string `env:"WEBHOOK_SECRET"`
}

func (p Production) validate() error {
	hasWebhook := p.SMSWebhookURL != "" || p.PushWebhookURL != ""
	return errors.Join(
		p.Config.validate(),
		checkThat(isEmailAddress(p.MailFrom), "MAIL_FROM must be an email address"),
		checkThat(p.SMSWebhookURL == "" || isSecureURL(p.SMSWebhookURL), "SMS_WEBHOOK_URL must be an HTTPS or loopback URL"),
		checkThat(p.PushWebhookURL == "" || isSecureURL(p.PushWebhookURL), "PUSH_WEBHOOK_URL must be an HTTPS or loopback URL"),
		checkThat(!hasWebhook || len(p.WebhookSecret) >= minSecretBytes, "WEBHOOK_SECRET must have at least %d bytes", minSecretBytes))
}
