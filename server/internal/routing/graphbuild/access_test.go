package graphbuild_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/routing"
)

const hike, bike = routing.Hike, routing.Bike

// passage tells in which directions a route passes the object under test.
type passage struct{ forward, backward bool }

var (
	passable     = passage{forward: true, backward: true}
	blocked      = passage{}
	forwardOnly  = passage{forward: true}
	backwardOnly = passage{backward: true}
)

type passageCase struct {
	profile  routing.Profile
	tags     string
	expected passage
}

// checkPassage joins two islands by the way BCD alone, with wayTags, and nodeTags on C.
func checkPassage(t *testing.T, test passageCase, wayTags, nodeTags string) {
	t.Helper()
	t.Run(string(test.profile)+" "+test.tags, func(t *testing.T) {
		t.Parallel()
		imported := importMap(t, asciiMap{
			drawing:   `A--B-C-D--E`,
			ways:      tagsByName{"AB": "highway=residential", "BCD": wayTags, "DE": "highway=residential"},
			nodes:     tagsByName{"C": nodeTags},
			cellSizeM: 1000,
		})
		hasRoute := func(pointNames string) bool {
			_, err := imported.findRoute(test.profile, pointNames)
			if err != nil {
				require.ErrorIs(t, err, routing.ErrNotConnected)
			}
			return err == nil
		}

		assert.Equal(t, test.expected, passage{forward: hasRoute("AE"), backward: hasRoute("EA")})
	})
}

func checkWayPassages(t *testing.T, tests []passageCase) {
	t.Helper()
	for _, test := range tests {
		checkPassage(t, test, test.tags, "")
	}
}

func TestMostSpecificAccessKeyWins(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{hike, "highway=track access=no foot=yes", passable},
		{hike, "highway=track access=yes foot=no", blocked},
		{hike, "highway=track vehicle=no bicycle=no", passable},
		{hike, "highway=track access=private foot=unknown", blocked},
		{bike, "highway=track access=no foot=yes", blocked},
		{bike, "highway=track access=yes vehicle=no", blocked},
		{bike, "highway=track access=no vehicle=yes", passable},
		{bike, "highway=track vehicle=no bicycle=yes", passable},
		{bike, "highway=track motor_vehicle=no", passable},
	})
}

func TestAccessValueDecidesPassage(t *testing.T) {
	t.Parallel()
	for _, profile := range routing.Profiles {
		checkWayPassages(t, []passageCase{
			{profile, "highway=service access=no", blocked},
			{profile, "highway=service access=private", blocked},
			{profile, "highway=service access=destination", passable},
			{profile, "highway=service access=permissive", passable},
			{profile, "highway=service access=private;destination", passable},
		})
	}
}

func TestUnbuiltWaysAreBlocked(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{hike, "highway=construction foot=yes", blocked},
		{hike, "highway=proposed", blocked},
		{bike, "highway=construction construction=cycleway", blocked},
		{bike, "highway=proposed bicycle=designated", blocked},
	})
}

func TestBikeObeysOneway(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{bike, "highway=residential oneway=yes", forwardOnly},
		{bike, "highway=residential oneway=-1", backwardOnly},
		{bike, "highway=residential junction=roundabout", forwardOnly},
		{bike, "highway=residential oneway=yes cycleway=lane", forwardOnly},
		{bike, "highway=residential oneway=yes cycleway:right:oneway=yes", forwardOnly},
		{bike, "highway=path oneway:bicycle=yes", forwardOnly},
	})
}

func TestBikeUsesContraflow(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{bike, "highway=residential oneway=yes oneway:bicycle=no", passable},
		{bike, "highway=residential oneway=yes cycleway=opposite", passable},
		{bike, "highway=residential oneway=yes cycleway:left=opposite_lane", passable},
		{bike, "highway=residential oneway=-1 cycleway:right=opposite_track", passable},
		{bike, "highway=residential oneway=yes cycleway:left=lane cycleway:left:oneway=-1", passable},
		{bike, "highway=cycleway junction=roundabout oneway=no", passable},
	})
}

func TestHikeIgnoresOneway(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{hike, "highway=residential oneway=yes", passable},
		{hike, "highway=residential junction=roundabout", passable},
	})
}

func TestHikeUsesCyclewaysUnlessForbidden(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{hike, "highway=cycleway", passable},
		{hike, "highway=cycleway foot=no", blocked},
	})
}

func TestMotorRoadsNeedExplicitPermission(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{hike, "highway=motorway access=yes", blocked},
		{hike, "highway=motorway foot=yes", passable},
		{hike, "highway=primary motorroad=yes", blocked},
		{hike, "highway=trunk", passable},
		{bike, "highway=motorway_link", blocked},
		{bike, "highway=motorway bicycle=yes", forwardOnly},
		{bike, "highway=trunk motorroad=yes", blocked},
		{bike, "highway=trunk motorroad=yes bicycle=yes", passable},
		{bike, "highway=trunk", passable},
	})
}

func TestUseSidepathBlocksOnlyItsMode(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{bike, "highway=secondary bicycle=use_sidepath", blocked},
		{hike, "highway=secondary bicycle=use_sidepath", passable},
		{hike, "highway=secondary foot=use_sidepath", blocked},
	})
}

func TestDifficultTrailsAreBlocked(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{hike, "highway=path sac_scale=hiking", passable},
		{hike, "highway=path sac_scale=mountain_hiking", passable},
		{hike, "highway=path sac_scale=demanding_mountain_hiking", passable},
		{hike, "highway=path sac_scale=alpine_hiking foot=yes", blocked},
		{hike, "highway=path sac_scale=demanding_alpine_hiking", blocked},
		{hike, "highway=path sac_scale=difficult_alpine_hiking", blocked},
		{hike, "highway=path sac_scale=hiking;alpine_hiking", blocked},
		{hike, "highway=via_ferrata foot=yes", blocked},
		{hike, "highway=path via_ferrata_scale=2", blocked},
		{bike, "highway=path sac_scale=hiking", passable},
		{bike, "highway=path sac_scale=mountain_hiking bicycle=yes", blocked},
	})
}

func TestBikeMayBePushed(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{bike, "highway=footway", passable},
		{bike, "highway=pedestrian", passable},
		{bike, "highway=steps", passable},
		{bike, "highway=service vehicle=no bicycle=dismount", passable},
	})
}

func TestFerriesAreRoutable(t *testing.T) {
	t.Parallel()
	checkWayPassages(t, []passageCase{
		{hike, "route=ferry", passable},
		{bike, "route=ferry", passable},
		{bike, "route=ferry bicycle=no", blocked},
	})
}

func TestBarriersPassUnlessForbidden(t *testing.T) {
	t.Parallel()
	for _, test := range []passageCase{
		{hike, "barrier=gate", passable},
		{hike, "barrier=gate access=private", blocked},
		{hike, "barrier=gate access=private foot=yes", passable},
		{hike, "barrier=gate locked=yes", blocked},
		{hike, "barrier=gate bicycle=no", passable},
		{hike, "barrier=fence", blocked},
		{hike, "barrier=fence foot=yes", passable},
		{bike, "barrier=bollard", passable},
		{bike, "barrier=stile", passable},
		{bike, "barrier=gate bicycle=no", blocked},
		{bike, "highway=crossing bicycle=no", passable},
	} {
		checkPassage(t, test, "highway=track", test.tags)
	}
}
