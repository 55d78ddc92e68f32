// Package geo provides distances, the search grid and the bundled gazetteer.
package geo

import "math"

const earthRadiusKm = 6371.0

// RoundingErrorKm is the diagonal of one 0.01° square, the most that rounding adds to a distance.
const RoundingErrorKm = 1.6

// Point is a position in degrees.
type Point struct {
	Latitude  float64
	Longitude float64
}

// NewOptionalPoint returns nil unless both coordinates are present.
func NewOptionalPoint(latitude, longitude *float64) *Point {
	if latitude == nil || longitude == nil {
		return nil
	}
	return &Point{Latitude: *latitude, Longitude: *longitude}
}

// Round snaps the point to 0.01°. Rounding only the distances would let a viewer trilaterate a home.
func (p Point) Round() Point {
	return Point{Latitude: math.Round(p.Latitude*100) / 100, Longitude: math.Round(p.Longitude*100) / 100}
}

// DistanceKm returns the haversine distance to other.
func (p Point) DistanceKm(other Point) float64 {
	latitudeSine := math.Sin(toRadians(other.Latitude-p.Latitude) / 2)
	longitudeSine := math.Sin(toRadians(other.Longitude-p.Longitude) / 2)
	haversine := latitudeSine*latitudeSine +
		math.Cos(toRadians(p.Latitude))*math.Cos(toRadians(other.Latitude))*longitudeSine*longitudeSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}
