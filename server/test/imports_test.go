package test

import (
	"go/build"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const modulePrefix = "kurinji/server/"

// features are in import order: each may import only those after it.
var features = []string{"account", "moderation", "auth", "verification", "discovery", "match", "chat", "profile", "photo", "privacy", "billing"}

// listDependencies returns what a package imports, directly or through other packages of this module.
func listDependencies(t require.TestingT, directory string) []string {
	importPaths := []string{modulePrefix + directory}
	for index := 0; index < len(importPaths); index++ {
		directory, isInModule := strings.CutPrefix(importPaths[index], modulePrefix)
		if !isInModule {
			continue
		}
		imported, err := build.ImportDir(filepath.Join("..", directory), 0)
		require.NoError(t, err)
		for _, importPath := range imported.Imports {
			if !slices.Contains(importPaths, importPath) {
				importPaths = append(importPaths, importPath)
			}
		}
	}
	return importPaths[1:]
}

func TestFeatureImportsNeitherAnEarlierFeatureNorATransport(t *testing.T) {
	for index, feature := range features {
		dependencies := listDependencies(t, "internal/"+feature)

		assert.NotContains(t, dependencies, "github.com/gin-gonic/gin", feature)
		for _, forbidden := range slices.Concat(features[:index], []string{"httpapi", "realtime", "jobs"}) {
			assert.NotContains(t, dependencies, modulePrefix+"internal/"+forbidden, feature)
		}
	}
}

func TestProductionBinaryContainsNoDevelopmentCode(t *testing.T) {
	dependencies := listDependencies(t, "cmd/kurinji")

	require.Contains(t, dependencies, modulePrefix+"internal/privacy")
	for _, importPath := range dependencies {
		assert.NotRegexp(t, "^"+modulePrefix+"(dev|bench|internal/testutil)", importPath)
	}
}
