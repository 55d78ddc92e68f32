package media

import (
	"context"
	"strings"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"
)

// S3Prefix starts the location of a bucket on an S3-compatible service.
const S3Prefix = "s3://"

// Bucket is the part of blob.Bucket that a Store uses.
type Bucket interface {
	ReadAll(ctx context.Context, key string) ([]byte, error)
	WriteAll(ctx context.Context, key string, data []byte, options *blob.WriterOptions) error
	Delete(ctx context.Context, key string) error
}

// S3Settings locate an S3-compatible service.
type S3Settings struct {
	Endpoint        string
	Region          string
	AccessKeyID     string
	SecretAccessKey string
}

// OpenBucket opens location, which is "s3://name" or a directory.
func OpenBucket(ctx context.Context, location string, settings S3Settings) (*blob.Bucket, error) {
	bucketName, isS3 := strings.CutPrefix(location, S3Prefix)
	if !isS3 {
		return fileblob.OpenBucket(location, &fileblob.Options{
			CreateDir: true, NoTempDir: true, DirFileMode: 0o700, Metadata: fileblob.MetadataDontWrite,
		})
	}
	// Static credentials, because the SDK's default chain queries the cloud's metadata service.
	client := s3.New(s3.Options{
		BaseEndpoint:               &settings.Endpoint,
		Region:                     settings.Region,
		Credentials:                credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
	})
	return s3blob.OpenBucket(ctx, client, bucketName, &s3blob.Options{
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
	})
}
