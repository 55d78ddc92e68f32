package geo

import "math"

const (
	cellDegrees = 3
	columnCount = 360 / cellDegrees
	rowCount    = 180 / cellDegrees
)

// UnitVector returns the point on the unit sphere. Two points are within a radius when the dot product
// of their vectors is at least GetMinDotProduct, which SQL can test without trigonometry.
func (p Point) UnitVector() (x, y, z float64) {
	latitude, longitude := toRadians(p.Latitude), toRadians(p.Longitude)
	return math.Cos(latitude) * math.Cos(longitude), math.Cos(latitude) * math.Sin(longitude), math.Sin(latitude)
}

// GetMinDotProduct returns the dot product of two unit vectors that are radiusKm apart.
func GetMinDotProduct(radiusKm float64) float64 {
	return math.Cos(radiusKm / earthRadiusKm)
}

// GridCell returns the index of the 3° cell that contains the point.
func (p Point) GridCell() int {
	return getCell(getRow(p.Latitude), getColumn(p.Longitude))
}

// ListGridCells returns every cell that can contain a point within radiusKm.
func (p Point) ListGridCells(radiusKm float64) []int {
	angle := radiusKm / earthRadiusKm
	latitudeSpan := angle / toRadians(1)

	// A circle that contains a pole spans every column.
	firstColumn, lastColumn := 0, columnCount-1
	if math.Abs(p.Latitude)+latitudeSpan < 90 {
		longitudeSpan := math.Asin(math.Sin(angle)/math.Cos(toRadians(p.Latitude))) / toRadians(1)
		firstColumn, lastColumn = getColumn(p.Longitude-longitudeSpan), getColumn(p.Longitude+longitudeSpan)
	}

	var cells []int
	for row := getRow(p.Latitude - latitudeSpan); row <= getRow(p.Latitude+latitudeSpan); row++ {
		for column := firstColumn; column <= lastColumn; column++ {
			cells = append(cells, getCell(row, column))
		}
	}
	return cells
}

func getRow(latitude float64) int {
	return min(max(int(math.Floor((latitude+90)/cellDegrees)), 0), rowCount-1)
}

func getColumn(longitude float64) int {
	return int(math.Floor((longitude + 180) / cellDegrees))
}

// getCell wraps column around the antimeridian.
func getCell(row, column int) int {
	return row*columnCount + (column+columnCount)%columnCount
}
