import { COLLECTION_NAMES } from "../../src/store/createStores"
import { createVersion1Services } from "../fixtures/createVersion1Services"
import documentsByKey from "../fixtures/storage-v1.json"
import { launchStores } from "../support/launchStores"

test.each(COLLECTION_NAMES)("the version 1 fixture's %s open without loss", async (name) => {
    const stores = await launchStores(createVersion1Services())
    expect(stores[name].store.getState()).toEqual({
        status: "ready",
        data: documentsByKey[`renewby.${name}`].data,
    })
})
