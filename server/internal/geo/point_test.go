package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/geo"
)

func TestDistanceKmFollowsTheGreatCircle(t *testing.T) {
	for name, test := range map[string]struct {
		from, to geo.Point
		expected float64
	}{
		"London to Paris":         {geo.Point{Latitude: 51.51, Longitude: -0.13}, geo.Point{Latitude: 48.86, Longitude: 2.35}, 343.5},
		"across the antimeridian": {geo.Point{Longitude: 179.5}, geo.Point{Longitude: -179.5}, 111.2},
		"between the poles":       {geo.Point{Latitude: 90}, geo.Point{Latitude: -90}, 20015},
	} {
		assert.InDelta(t, test.expected, test.from.DistanceKm(test.to), 0.5, name)
	}
}

func TestGridCellsCoverEveryPointWithinTheRadius(t *testing.T) {
	const radiusKm = 500
	for _, center := range []geo.Point{{Latitude: 13.09, Longitude: 80.28}, {Latitude: -18, Longitude: 179.9}, {Latitude: 70, Longitude: -180}, {Latitude: 88}} {
		cells := center.ListGridCells(radiusKm)

		for latitude := -90.0; latitude <= 90; latitude += 0.5 {
			for longitude := -180.0; longitude <= 180; longitude += 0.5 {
				if point := (geo.Point{Latitude: latitude, Longitude: longitude}); center.DistanceKm(point) <= radiusKm {
					require.Contains(t, cells, point.GridCell(), "center %v, point %v", center, point)
				}
			}
		}
	}
}
