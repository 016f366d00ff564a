import axios from 'axios';
import { Client } from 'minio';
import type { MediaStore } from '../../media/ports';

const WRITE_TIMEOUT_SECONDS = 300;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
}

export function createS3Client({ endpoint, region, accessKey, secretKey }: S3Settings): Client {
  const { hostname, port, protocol } = new URL(endpoint);
  return new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL: protocol === 'https:',
    region,
    accessKey,
    secretKey,
  });
}

export function createS3MediaStore(settings: S3Settings): MediaStore {
  const client = createS3Client(settings);
  const { bucket } = settings;

  return {
    // `putObject` buffers whole parts in memory. A presigned PUT streams.
    async write(objectName, content, sizeBytes) {
      const url = await client.presignedPutObject(bucket, objectName, WRITE_TIMEOUT_SECONDS);
      await axios
        .put(url, content, {
          headers: { 'Content-Length': sizeBytes, 'Content-Type': 'application/octet-stream' },
          // To follow a redirect, axios would keep the whole body in memory.
          maxRedirects: 0,
          proxy: false,
          timeout: WRITE_TIMEOUT_SECONDS * 1000,
        })
        .catch((error: Error) => {
          // The axios error holds the presigned URL, which must not reach the log.
          throw new Error(`PUT of object ${objectName} failed: ${error.message}`);
        });
    },
    read: (objectName) => client.getObject(bucket, objectName),
    remove: (objectName) => client.removeObject(bucket, objectName),
  };
}
