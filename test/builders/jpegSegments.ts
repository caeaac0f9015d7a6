/** Returns `jpeg` with one more segment directly after its start marker. */
export function insertSegment(jpeg: Uint8Array, marker: number, payload: string): Uint8Array {
    const length = payload.length + 2
    const header = Buffer.from([0xff, marker, length >> 8, length & 0xff])
    return Buffer.concat([
        jpeg.subarray(0, 2),
        header,
        Buffer.from(payload, "latin1"),
        jpeg.subarray(2),
    ])
}

export function containsText(bytes: Uint8Array, text: string): boolean {
    return Buffer.from(bytes).includes(text, 0, "latin1")
}

/** Reads the density from the JFIF segment, which must be the first. */
export function readDensity(jpeg: Uint8Array): { unit: string; x: number; y: number } | null {
    const bytes = Buffer.from(jpeg)
    if (bytes.toString("latin1", 6, 10) !== "JFIF") return null
    const unit = bytes[13] === 1 ? "dpi" : "other"
    return { unit, x: bytes.readUInt16BE(14), y: bytes.readUInt16BE(16) }
}
