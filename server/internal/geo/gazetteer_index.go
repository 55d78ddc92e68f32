package geo

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"sync"
)

// Built by ./generate from GeoNames data, CC BY 4.0.
//
//go:embed gazetteer.json.gz
var compressedGazetteer []byte

// GazetteerRecord is a city as the gazetteer file stores it.
type GazetteerRecord struct {
	City
	// AliasKeys are already normalised.
	AliasKeys []string
}

type nameEntry struct {
	key     string
	city    *City
	isAlias bool
}

type gazetteerIndex struct {
	citiesByID  map[int32]*City
	sortedNames []nameEntry
}

var loadGazetteer = sync.OnceValue(func() *gazetteerIndex {
	records, err := readRecords()
	if err != nil {
		panic(fmt.Errorf("read embedded gazetteer: %w", err))
	}
	index := &gazetteerIndex{citiesByID: make(map[int32]*City, len(records))}
	for _, record := range records {
		index.addRecord(record)
	}
	slices.SortFunc(index.sortedNames, func(first, second nameEntry) int { return strings.Compare(first.key, second.key) })
	return index
})

func readRecords() ([]GazetteerRecord, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressedGazetteer))
	if err != nil {
		return nil, err
	}
	var records []GazetteerRecord
	err = json.NewDecoder(reader).Decode(&records)
	return records, err
}

func (g *gazetteerIndex) addRecord(record GazetteerRecord) {
	city := new(record.City)
	g.citiesByID[city.ID] = city
	g.sortedNames = append(g.sortedNames, nameEntry{key: NormalizeName(city.Name), city: city})
	if city.TamilName != "" {
		g.sortedNames = append(g.sortedNames, nameEntry{key: NormalizeName(city.TamilName), city: city})
	}
	for _, key := range record.AliasKeys {
		g.sortedNames = append(g.sortedNames, nameEntry{key: key, city: city, isAlias: true})
	}
}

func (g *gazetteerIndex) listByPrefix(prefix string) []nameEntry {
	if prefix == "" {
		return nil
	}
	start, _ := slices.BinarySearchFunc(g.sortedNames, prefix, func(entry nameEntry, target string) int {
		return strings.Compare(entry.key, target)
	})
	end := start
	for end < len(g.sortedNames) && strings.HasPrefix(g.sortedNames[end].key, prefix) {
		end++
	}
	return g.sortedNames[start:end]
}
