package test

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/testutil"
)

// The oracle restates the privacy rules for the property test, and shares no code with the server.
// Everyone lives on one meridian, so a position is a distance north of Chennai.

const (
	oracleRadiusKm     = 10
	oracleAutoReleaseN = 3
)

type oracleMember struct {
	*testutil.User
	gender       apitypes.Gender
	interestedIn []apitypes.Gender
	cityKm       float64
	positionKm   *float64
	photos       map[uuid.UUID]apitypes.PhotoVisibility
	// settings holds the values that the member has chosen, by their names in the API.
	settings       testutil.JSON
	previousShield any
	isClosed       bool
	// toward holds what the member has done about each other member.
	toward map[*oracleMember]*oracleHistory
}

type oracleHistory struct {
	answer             string
	hasBlocked         bool
	hasDenylisted      bool
	hasRequestedPhotos bool
	hasRefusedPhotos   bool
	hasGrantedPhotos   bool
	messageCount       int
	request            string
	// The histories of both directions share one oracleContact.
	*oracleContact
}

type oracleContact struct {
	conversationID *uuid.UUID
	isMatched      bool
	isEnded        bool
}

func (m *oracleMember) isListed() bool {
	hasVisiblePhoto := slices.ContainsFunc(slices.Collect(maps.Values(m.photos)), func(visibility apitypes.PhotoVisibility) bool {
		return visibility != "private_approval"
	})
	return hasVisiblePhoto && m.settings["paused"] != true
}

func (m *oracleMember) hasMutualInterest(other *oracleMember) bool {
	return slices.Contains(m.interestedIn, other.gender) && slices.Contains(other.interestedIn, m.gender)
}

func (m *oracleMember) isEstablishedWith(other *oracleMember) bool {
	own, theirs := m.toward[other], other.toward[m]
	return own.isMatched || own.messageCount > 0 && theirs.messageCount > 0 || own.request == "accepted" || theirs.request == "accepted"
}

func (m *oracleMember) hidesFrom(viewer *oracleMember) bool {
	ownKm := *cmp.Or(m.positionKm, &m.cityKm)
	switch {
	case m.toward[viewer].hasDenylisted:
		return true
	case m.settings["geoShield"] == "off":
		return false
	case viewer.positionKm == nil:
		return true
	case m.settings["geoShield"] == "radius":
		return math.Abs(ownKm-*viewer.positionKm) <= oracleRadiusKm+1.6
	default:
		return slices.ContainsFunc([]float64{viewer.cityKm, *viewer.positionKm}, func(viewerKm float64) bool {
			return math.Abs(viewerKm-ownKm) <= 25 || math.Abs(viewerKm-m.cityKm) <= 25
		})
	}
}

func (m *oracleMember) mayView(owner *oracleMember) bool {
	byOwner := owner.toward[m]
	switch {
	case m.isClosed || owner.isClosed || byOwner.hasBlocked || m.toward[owner].hasBlocked || byOwner.isEnded:
		return false
	case m.isEstablishedWith(owner):
		return true
	case owner.hidesFrom(m):
		return false
	case byOwner.messageCount > 0 || byOwner.request != "" || byOwner.hasRequestedPhotos || byOwner.hasGrantedPhotos:
		return true
	case (owner.settings["incognito"] == true || owner.settings["ghostMode"] == true) && byOwner.answer != "like":
		return false
	default:
		return m.isListed() && owner.isListed() && m.hasMutualInterest(owner)
	}
}

func (m *oracleMember) mayDiscover(owner *oracleMember) bool {
	return m.mayView(owner) && m.hasMutualInterest(owner) && owner.isListed() && owner.settings["ghostMode"] != true && m.toward[owner].answer == ""
}

func (m *oracleMember) hasOpenLikeFrom(sender *oracleMember) bool {
	return m.mayView(sender) && sender.toward[m].answer == "like" && m.toward[sender].answer == ""
}

func (m *oracleMember) getAllowedVariant(owner *oracleMember, visibility apitypes.PhotoVisibility) apitypes.PhotoVariant {
	switch {
	case !m.mayView(owner), visibility == "private_approval" && !owner.toward[m].hasGrantedPhotos:
		return "locked"
	case visibility == "blurred_until_match" && !owner.toward[m].isMatched:
		return "blurred"
	default:
		return "clear"
	}
}

func (m *oracleMember) recordLike(target *oracleMember) {
	own, theirs := m.toward[target], target.toward[m]
	own.answer = "like"
	switch {
	case theirs.answer != "like" || own.isMatched:
	case m.hidesFrom(target) && !m.isEstablishedWith(target):
		theirs.answer = ""
	default:
		own.isMatched = true
		for owner, history := range map[*oracleMember]*oracleHistory{m: own, target: theirs} {
			if history.request != "accepted" {
				history.request = ""
			}
			history.releaseIf(owner.settings["autoRelease"] == "on_match")
		}
	}
}

// recordMessages accepts the target's pending request, if there is one, and adds the member's own messages.
func (m *oracleMember) recordMessages(target *oracleMember, count int) {
	own, theirs := m.toward[target], target.toward[m]
	if theirs.request == "pending" {
		theirs.request = "accepted"
		theirs.messageCount++
	}
	own.messageCount += count
	for owner, history := range map[*oracleMember]*oracleHistory{m: own, target: theirs} {
		isDue := history.messageCount > 0 && own.messageCount+theirs.messageCount >= oracleAutoReleaseN
		history.releaseIf(isDue && owner.settings["autoRelease"] == "after_messages")
	}
}

func (m *oracleMember) recordEnd(target *oracleMember) {
	for _, history := range []*oracleHistory{m.toward[target], target.toward[m]} {
		history.isEnded, history.isMatched = history.conversationID != nil, false
		if history.request == "pending" {
			history.request = "declined"
		}
	}
	for owner, viewer := range map[*oracleMember]*oracleMember{m: target, target: m} {
		if owner.toward[viewer].hasGrantedPhotos || viewer.toward[owner].hasRequestedPhotos {
			owner.toward[viewer].recordPhotoDecision(false)
		}
	}
}

func (m *oracleMember) recordLapse() {
	hasRadius := m.settings["geoShield"] == "radius"
	if m.settings["pauseOnLapse"] == true && (hasRadius || m.settings["ghostMode"] == true || m.settings["incognito"] == true) {
		m.settings["paused"] = true
	}
	maps.Copy(m.settings, testutil.JSON{"geoShield": m.previousShield, "ghostMode": false, "incognito": false, "autoRelease": "never"})
}

func (h *oracleHistory) recordPhotoDecision(isGranted bool) {
	h.hasGrantedPhotos, h.hasRefusedPhotos = isGranted, !isGranted
}

func (h *oracleHistory) releaseIf(isDue bool) {
	if isDue && !h.hasRefusedPhotos {
		h.hasGrantedPhotos = true
	}
}
