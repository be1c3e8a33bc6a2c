import { buildOpenApiDocument } from "../openapi/buildOpenApiDocument";

process.stdout.write(buildOpenApiDocument());
