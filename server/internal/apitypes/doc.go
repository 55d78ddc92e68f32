// Package apitypes holds the request, response and event types generated from api/openapi.yaml.
package apitypes
