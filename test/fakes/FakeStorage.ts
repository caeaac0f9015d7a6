import type { KeyValueStorage } from "../../src/services/Services"

export class FakeStorage implements KeyValueStorage {
    readonly items = new Map<string, string>()
    /** Return true to make that call reject. */
    shouldFail: (operation: "read" | "write" | "remove", key: string) => boolean = () => false

    async getItem(key: string): Promise<string | null> {
        if (this.shouldFail("read", key)) throw new Error(`Read of ${key} failed`)
        return this.items.get(key) ?? null
    }

    async setItem(key: string, value: string): Promise<void> {
        if (this.shouldFail("write", key)) throw new Error(`Write of ${key} failed`)
        this.items.set(key, value)
    }

    async removeItem(key: string): Promise<void> {
        if (this.shouldFail("remove", key)) throw new Error(`Removal of ${key} failed`)
        this.items.delete(key)
    }

    seedCollection(name: string, data: unknown): void {
        this.items.set(`renewby.${name}`, JSON.stringify({ version: 1, data }))
    }

    readCollection(name: string): unknown {
        return JSON.parse(this.items.get(`renewby.${name}`) ?? "{}").data
    }
}
