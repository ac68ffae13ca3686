import {
  CopyObjectCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  paginateListObjectsV2,
  S3Client,
} from "@aws-sdk/client-s3";

import type { Settings } from "@/api/settings";

import type { MediaStore, StoredObject } from "./media-store";

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;

function createClient({
  S3_ENDPOINT,
  S3_REGION,
  S3_ACCESS_KEY_ID = "",
  S3_SECRET_ACCESS_KEY = "",
}: Settings): S3Client {
  return new S3Client({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    credentials: {
      accessKeyId: S3_ACCESS_KEY_ID,
      secretAccessKey: S3_SECRET_ACCESS_KEY,
    },
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
    },
    // Self-hosted servers often lack bucket subdomains and checksum trailers.
    forcePathStyle: true,
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });
}

export function createS3MediaStore(settings: Settings): MediaStore {
  const client = createClient(settings);
  const Bucket = settings.S3_BUCKET;

  async function listObjects(directory: string): Promise<StoredObject[]> {
    const objects: StoredObject[] = [];
    for await (const { Contents = [] } of paginateListObjectsV2(
      { client },
      { Bucket, Prefix: `${directory}/` },
    )) {
      objects.push(
        ...Contents.map(({ Key = "", LastModified = new Date() }) => ({
          path: Key,
          modifiedAt: LastModified,
        })),
      );
    }
    return objects;
  }

  return {
    listObjects,

    async writeObject(path, bytes) {
      await client.send(
        new PutObjectCommand({ Bucket, Key: path, Body: bytes }),
      );
    },

    async readObject(path) {
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ Bucket, Key: path }),
        );
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async copyObject(sourcePath, targetPath) {
      await client.send(
        new CopyObjectCommand({
          Bucket,
          CopySource: `${Bucket}/${sourcePath}`,
          Key: targetPath,
        }),
      );
    },

    async deleteDirectory(path) {
      for (const object of await listObjects(path))
        await client.send(
          new DeleteObjectCommand({ Bucket, Key: object.path }),
        );
    },
  };
}
