package httpapi

import (
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"kurinji/server/api"
)

var getRoutesByPattern = sync.OnceValue(func() map[string]*routers.Route {
	document, toGinPath := api.GetDocument(), strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes
})

// findRoute returns the OpenAPI operation that Gin matched, or nil for a route outside the document.
func findRoute(c *gin.Context) *routers.Route {
	return getRoutesByPattern()[c.Request.Method+" "+c.FullPath()]
}

// getOperationName names a request in logs and metrics, without the ids and query that its URL holds.
func getOperationName(c *gin.Context) string {
	if route := findRoute(c); route != nil {
		return route.Operation.OperationID
	}
	return c.FullPath()
}

func isUpload(route *routers.Route) bool {
	body := route.Operation.RequestBody
	return body != nil && body.Value.Content["multipart/form-data"] != nil
}
