import { decode, encode } from "jpeg-js"
import type { ImageFile } from "../../src/domain/photo/source"
import type { ImageEditor, RenderOptions } from "../../src/services/imageEditor/ImageEditor"
import type { FakeFileStore } from "./FakeFileStore"

/** Reads a JPEG's dimensions and writes a white JPEG of the size that the options give. */
export class FakeImageEditor implements ImageEditor {
    calls: { sourceUri: string; options: RenderOptions }[] = []

    constructor(private readonly files: FakeFileStore) {}

    async renderJpeg(sourceUri: string, options: RenderOptions): Promise<ImageFile> {
        this.calls.push({ sourceUri, options })
        const source = decode(await this.files.readBytes(sourceUri), { useTArray: true })
        const width = options.width ?? options.crop?.size ?? source.width
        const height = options.crop ? width : Math.round((width * source.height) / source.width)
        const { data } = encode({
            width,
            height,
            data: new Uint8Array(width * height * 4).fill(255),
        })
        return {
            uri: this.files.writeTemporaryFile(`render-${this.calls.length}.jpg`, data),
            width,
            height,
        }
    }
}
