package seed

import (
	"cmp"
	"slices"
	"time"

	"kurinji/server/internal/apitypes"
)

type event struct {
	age           time.Duration
	actor, target string
	action        action
}

// listEvents returns the history and one visit by each member within the last day, oldest first.
func listEvents(names []string) []event {
	events := slices.Clone(history)
	for index, name := range names {
		events = append(events, event{age: time.Duration(10+2*index*index) * time.Minute, actor: name, action: recordVisit})
	}
	slices.SortStableFunc(events, func(first, second event) int { return cmp.Compare(second.age, first.age) })
	return events
}

// history is what the members have done, oldest first. It gives every tab and both staff queues content.
var history = []event{
	{5 * day, "Senthuran", "", buyPlus},
	{5 * day, "Oviya", "", updatePrivacy(apitypes.PrivacyUpdate{FirstMove: new(true)})},
	{5 * day, "Yalini", "Irfan", createMatch},
	{5 * day, "Yalini", "Pradeep", createMatch},
	{5 * day, "Yalini", "Kajan", createMatch},
	{5 * day, "Senthuran", "Kavya", createMatch},
	{4 * day, "Yalini", "Irfan", sendMessage("Which of the twelve airports wins?")},
	{4 * day, "Ilango", "Yalini", likeMember},
	{4 * day, "Mathumitha", "Senthuran", likeMember},
	{3 * day, "Irfan", "Yalini", sendMessage("Landed in Chennai. So warm here.")},
	{3 * day, "Yalini", "Irfan", markRead},
	{3 * day, "Yalini", "Jerome", createMatch},
	{3 * day, "Meenakshi", "Senthuran", likeMember},
	{2 * day, "Yalini", "Mathan", createMatch},
	{2 * day, "Kavya", "Senthuran", sendMessage("An hour for kothu roti? I’d cross London for less.")},
	{2 * day, "Senthuran", "Kavya", sendMessage("Then we agree on the important things.")},
	{2 * day, "Dinesh", "Yalini", likeMember},
	{26 * time.Hour, "Yalini", "Kajan", sendMessage("வணக்கம் Kajan! Do you really make your own idiyappam?")},
	{25 * time.Hour, "Kajan", "Yalini", sendMessage("Every Sunday. The sothi still needs work.")},
	{25 * time.Hour, "Kajan", "Yalini", sendMessage("அம்மா கைப்பக்குவம் இன்னும் வரவில்லை!")},
	{day, "Yalini", "Kajan", markRead},
	{day, "Yalini", "Kajan", sendMessage("Honest answer. I like that.")},
	{day, "Kajan", "Yalini", markRead},
	{day, "Yalini", "Niroshan", createMatch},
	{day, "Aravind", "Yalini", likeMember},
	{day, "Anjali", "Senthuran", likeMember},
	{day, "Kajan", "Yalini", requestPhotos},
	{9 * time.Hour, "Dinesh", "Harini", sendMessage("Hi Harini. Do you invest? I can double your savings in a month.")},
	{9 * time.Hour, "Harini", "Dinesh", sendMessage("No, thank you.")},
	{8 * time.Hour, "Dinesh", "Harini", sendMessage("Just send 20,000 today and I’ll show you.")},
	{8 * time.Hour, "Harini", "Dinesh", reportMember(apitypes.ReportReasonScam, "He asked for money in his second message.")},
	{6 * time.Hour, "Nivetha", "Niroshan", reportMember(apitypes.ReportReasonFakeProfile, "I think I have seen these photos somewhere else.")},
	{5 * time.Hour, "Yalini", "Kavin", createMatch},
	{4 * time.Hour, "Pradeep", "Yalini", sendMessage("I finally got the dhal right. Nine spices.")},
	{4 * time.Hour, "Mathan", "Yalini", requestPhotos},
	{3 * time.Hour, "Yalini", "Pradeep", markRead},
	{3 * time.Hour, "Yalini", "Pradeep", sendMessage("Send me Paati’s recipe!")},
	{2 * time.Hour, "Yalini", "", updatePrivacy(apitypes.PrivacyUpdate{MessageApproval: new(true), GeoShield: new(apitypes.GeoShieldCity)})},
	{2 * time.Hour, "Aravind", "Yalini", sendMessage("Vanakkam! Another Ponniyin Selvan reader? Team Kundavai here.")},
	{2 * time.Hour, "Dinesh", "Shalini", sendMessage("Reply to me, or I’ll send your profile to your family.")},
	{time.Hour, "Shalini", "Dinesh", reportMember(apitypes.ReportReasonThreatOrOuting, "My parents don’t know that I’m here.")},
	{time.Hour, "Senthuran", "Oviya", createMatch},
	{time.Hour, "Senthuran", "Yalini", likeMember},
	{time.Hour, "Vetri", "Yalini", likeMember},
	{time.Hour, "Thulasi", "Senthuran", likeMember},
	{42 * time.Minute, "Yalini", "", submitSelfie("selfie-woman-03.jpg", apitypes.GestureLeftTwoFingers)},
	{31 * time.Minute, "Kavin", "", submitSelfie("selfie-man-03.jpg", apitypes.GestureLeftOpenPalm)},
	{9 * time.Minute, "Senthuran", "", submitSelfie("selfie-man-04.jpg", apitypes.GestureLeftThumbUp)},
	{5 * time.Minute, "Kajan", "Yalini", sendMessage("Found a place in Markham that does proper filter coffee.")},
	{4 * time.Minute, "Kajan", "Yalini", sendMessage("சனிக்கிழமை சந்திக்கலாமா?")},
}
