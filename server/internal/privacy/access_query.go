package privacy

import (
	"strings"

	"github.com/google/uuid"

	"kurinji/server/internal/model"
)

// accessRow is one member, with everything between that member and the viewer.
type accessRow struct {
	ViewerID      uuid.UUID
	Member        Member             `gorm:"embedded"`
	ViewerActions Actions            `gorm:"embedded;embeddedPrefix:viewer_"`
	OwnerActions  Actions            `gorm:"embedded;embeddedPrefix:owner_"`
	Conversation  model.Conversation `gorm:"embedded;embeddedPrefix:conversation_"`
	FirstMoverID  uuid.UUID
}

// memberAccessQuery takes the viewer's id and an array of member ids, and returns an accessRow for each member.
var memberAccessQuery = accessRowSource + " WHERE viewer.id = ? AND owner.id = ANY (?)"

// conversationAccessQuery takes an array of conversation ids, and returns an accessRow for both members of each.
var conversationAccessQuery = "SELECT facts.* FROM conversations requested, LATERAL (" + accessRowSource + `
		WHERE viewer.id = requested.a_user_id AND owner.id IN (requested.a_user_id, requested.b_user_id) LIMIT 2
	) facts WHERE requested.id = ANY (?)`

// accessRowSource only gathers facts. Each subquery has LIMIT 1 so that it stays one index probe for each member:
// as a join, PostgreSQL could read all of a busy viewer's likes instead.
var accessRowSource = `
	SELECT viewer.id AS viewer_id, owner.id, owner.status, owner.suspended_until,
		p.display_name, p.birth_date, p.gender, p.interested_in, p.is_published, p.verified,
		p.country, p.city, p.city_id, p.city_latitude, p.city_longitude, p.latitude, p.longitude,
		(SELECT true FROM photos WHERE user_id = owner.id AND visibility <> 'private_approval' LIMIT 1) AS has_visible_photo,
		(SELECT last_active_at FROM user_activities WHERE user_id = owner.id) AS last_active_at,
		(SELECT ends_at FROM subscriptions WHERE user_id = owner.id) AS plus_ends_at,
		settings.*, viewer_actions.*, owner_actions.*,
		c.id AS conversation_id, c.match_id AS conversation_match_id,
		c.a_user_id AS conversation_a_user_id, c.b_user_id AS conversation_b_user_id,
		c.a_last_sent_sequence AS conversation_a_last_sent_sequence, c.b_last_sent_sequence AS conversation_b_last_sent_sequence,
		c.a_last_read_sequence AS conversation_a_last_read_sequence, c.b_last_read_sequence AS conversation_b_last_read_sequence,
		c.a_final_name AS conversation_a_final_name, c.b_final_name AS conversation_b_final_name,
		c.message_count AS conversation_message_count, c.is_withheld AS conversation_is_withheld,
		c.created_at AS conversation_created_at, c.ended_at AS conversation_ended_at,
		(SELECT first_mover_id FROM matches WHERE id = c.match_id AND c.message_count = 0) AS first_mover_id
	FROM users viewer
	CROSS JOIN users owner
	JOIN privacy_settings settings ON settings.user_id = owner.id
	LEFT JOIN profiles p ON p.user_id = owner.id
	LEFT JOIN LATERAL (
		SELECT * FROM conversations
		WHERE a_user_id = LEAST(viewer.id, owner.id) AND b_user_id = GREATEST(viewer.id, owner.id) LIMIT 1
	) c ON true` +
	buildActionsJoin("viewer", "owner") +
	buildActionsJoin("owner", "viewer")

// buildActionsJoin selects the Actions of the table alias actor about the table alias other.
// The denylist gets one probe for each hash, because with IN, PostgreSQL reads the whole list.
func buildActionsJoin(actor, other string) string {
	return strings.NewReplacer("{actor}", actor, "{other}", other).Replace(`
	LEFT JOIN LATERAL (
		SELECT NOT answer.passed AS {actor}_has_liked, answer.passed AS {actor}_has_passed,
			access.state AS {actor}_photo_access, access.updated_at AS {actor}_photo_access_updated_at,
			access.is_requested AS {actor}_has_requested_photos, access.was_granted AS {actor}_was_granted_photos,
			access.was_denied AS {actor}_was_denied_photos,
			(SELECT state FROM message_requests WHERE from_id = {actor}.id AND to_id = {other}.id) AS {actor}_message_request,
			(SELECT true FROM contact_hashes WHERE user_id = {actor}.id AND hash = {other}.phone_hash) AS {actor}_has_in_contacts,
			(SELECT true FROM denylist_hashes WHERE user_id = {actor}.id AND hash = {other}.email_hash
				UNION ALL
				SELECT true FROM denylist_hashes WHERE user_id = {actor}.id AND hash = {other}.phone_hash LIMIT 1) AS {actor}_has_denylisted,
			(SELECT true FROM blocks WHERE blocker_id = {actor}.id AND blocked_id = {other}.id
				UNION ALL
				SELECT true FROM carried_blocks
				WHERE blocker_id = {actor}.id AND identifier_hash IN ({other}.email_hash, {other}.phone_hash) LIMIT 1) AS {actor}_has_blocked
		FROM (SELECT) one_row
		LEFT JOIN (SELECT * FROM likes WHERE from_id = {actor}.id AND to_id = {other}.id LIMIT 1) answer ON true
		LEFT JOIN (SELECT * FROM photo_accesses WHERE viewer_id = {actor}.id AND owner_id = {other}.id LIMIT 1) access ON true
		WHERE {actor}.id <> {other}.id LIMIT 1
	) {actor}_actions ON true`)
}
