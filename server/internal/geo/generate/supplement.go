package main

import "kurinji/server/internal/geo"

// missingCities are absent from the dump. Profiles store these ids, so they never change.
// Populations are approximate and only order search results.
var missingCities = []geo.GazetteerRecord{
	newRecord(-1, "Scarborough", "ஸ்கார்பரோ", "Ontario", "CA", 43.77, -79.26, 630_000),
	newRecord(-2, "North York", "நோர்த் யோர்க்", "Ontario", "CA", 43.77, -79.41, 670_000),
	newRecord(-3, "Chavakachcheri", "சாவகச்சேரி", "Northern Province", "LK", 9.66, 80.16, 40_000),
	newRecord(-4, "Mannar", "மன்னார்", "Northern Province", "LK", 8.99, 79.88, 35_000),
	newRecord(-5, "Mullaitivu", "முல்லைத்தீவு", "Northern Province", "LK", 9.27, 80.82, 35_000, "mullaittivu"),
	newRecord(-6, "Chunnakam", "சுன்னாகம்", "Northern Province", "LK", 9.74, 80.03, 20_000),
}

// extraNames are names that the dump lacks or does not list first, keyed by country and name.
var extraNames = map[string][]string{
	"IN Chennai":         {"சென்னை"},
	"IN Tiruchirappalli": {"திருச்சிராப்பள்ளி", "திருச்சி"},
	"IN Coimbatore":      {"கோயம்புத்தூர்", "கோவை", "Kovai"},
	"IN Thanjavur":       {"தஞ்சாவூர்", "தஞ்சை"},
	"IN Tirunelveli":     {"திருநெல்வேலி", "நெல்லை", "Nellai"},
	"IN Puducherry":      {"புதுச்சேரி", "பாண்டிச்சேரி", "Pondy"},
	"IN Bengaluru":       {"பெங்களூரு"},
	"LK Trincomalee":     {"திருகோணமலை", "Trinco"},
	"CA Toronto":         {"டொராண்டோ", "ரொறன்ரோ", "டொரொன்டோ"},
	"CA Markham":         {"மார்க்கம்"},
	"CA Brampton":        {"பிராம்ப்டன்"},
	"CA Mississauga":     {"மிசிசாகா"},
	"CA Montréal":        {"மொன்றியல்"},
	"CA Waterloo":        {"வாட்டர்லூ"},
	"GB London":          {"லண்டன்", "இலண்டன்"},
	"GB Harrow":          {"ஹரோ"},
	"GB Wembley":         {"வெம்ப்ளி"},
	"FR Paris":           {"பாரிஸ்"},
	"CH Zürich":          {"சூரிச்"},
	"NO Oslo":            {"ஒஸ்லோ"},
	"AU Sydney":          {"சிட்னி"},
	"AU Melbourne":       {"மெல்பர்ன்"},
}

func newRecord(id int32, name, tamilName, region, country string, latitude, longitude float64, population int, aliasKeys ...string) geo.GazetteerRecord {
	return geo.GazetteerRecord{AliasKeys: aliasKeys, City: geo.City{
		ID: id, Name: name, TamilName: tamilName, Region: region, Country: country,
		Center: geo.Point{Latitude: latitude, Longitude: longitude}, Population: population,
	}}
}
