/** The renewal site takes 54 KB to 10 MB. Each limit uses the stricter meaning of its unit. */
const MIN_ONLINE_FILE_BYTES = 54 * 1024
const MAX_ONLINE_FILE_BYTES = 10 * 1000 * 1000

interface Encoding {
    quality: number
    width?: number
}

export function isOnlineFileSizeValid(byteCount: number): boolean {
    return byteCount >= MIN_ONLINE_FILE_BYTES && byteCount <= MAX_ONLINE_FILE_BYTES
}

/**
 * Lists the encodings to try, best first, for a file whose `byteCount` is out of range. A small
 * file is never padded or enlarged, and a large one loses quality before it loses pixels.
 */
export function getOnlineEncodings(byteCount: number, imageWidth: number): Encoding[] {
    if (byteCount < MIN_ONLINE_FILE_BYTES) return [{ quality: 1 }]
    return [
        { quality: 0.85 },
        ...[0.7, 0.5, 0.25].map((scale) => ({
            quality: 0.85,
            width: Math.round(imageWidth * scale),
        })),
    ]
}
