import type { AddProtocolResponseData, GetResourceResponse, RequestParameters } from 'maplibre-gl';

/** Wraps `content` in the form that maplibre-gl expects from a custom protocol. */
export async function createProtocolResponse(
  { type }: RequestParameters,
  content: Uint8Array,
): Promise<GetResourceResponse<AddProtocolResponseData>> {
  const response = new Response(content as BodyInit);
  return { data: await (type === 'json' ? response.json() : response.arrayBuffer()) };
}
