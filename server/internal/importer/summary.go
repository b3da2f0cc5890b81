package importer

import (
	"fmt"
	"strings"
	"time"

	"wayside/server/internal/places"
	"wayside/server/internal/routing/graphbuild"
)

// Summary describes a completed import.
type Summary struct {
	ExtractName        string
	ElevationDirectory string
	PlaceCounts        map[places.Category]int
	// Graph is nil if the import kept the active graph.
	Graph    *graphbuild.Summary
	Duration time.Duration
}

// String formats s as a report of several lines.
func (s Summary) String() string {
	var report strings.Builder
	writeCount := func(label string, count int) { fmt.Fprintf(&report, "  %-16s %10d\n", label, count) }
	fmt.Fprintf(&report, "Imported %s in %.1f s.\nPlaces\n", s.ExtractName, s.Duration.Seconds())
	totalCount := 0
	for _, category := range places.ListCategories() {
		writeCount(string(category), s.PlaceCounts[category])
		totalCount += s.PlaceCounts[category]
	}
	writeCount("total", totalCount)

	if s.Graph == nil {
		report.WriteString("The routing graph is unchanged.\n")
		return report.String()
	}
	report.WriteString("Routing graph\n")
	writeCount("nodes", s.Graph.NodeCount)
	writeCount("edges", s.Graph.EdgeCount)
	writeCount("shortcuts", s.Graph.ShortcutCount)
	writeCount("points", s.Graph.PointCount)
	writeCount("with elevation", s.Graph.PointsWithElevationCount)
	if s.ElevationDirectory != "" && s.Graph.PointsWithElevationCount == 0 {
		fmt.Fprintf(&report, "Warning: routes have no elevation, because no unzipped .hgt tile in %s covers the extract.\n", s.ElevationDirectory)
	}
	return report.String()
}
