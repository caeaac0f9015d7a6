import type { ReactElement } from "react"
import { useCopy } from "../../hooks/useCopy"
import { IconButton } from "../button/IconButton"
import type { IconName } from "../typography/Icon"
import { ListRow } from "./ListRow"

interface CopyRowProps {
    /** A web or email address. The app opens no links, because it makes no network calls. */
    address: string
    detail: string
    icon?: IconName
    hasDivider?: boolean
}

export function CopyRow({
    address,
    detail,
    icon = "globe",
    hasDivider,
}: CopyRowProps): ReactElement {
    const copyText = useCopy()
    return (
        <ListRow
            icon={icon}
            title={address}
            detail={detail}
            hasDivider={hasDivider}
            trailing={
                <IconButton
                    icon="copy"
                    label={`Copy ${address}`}
                    onPress={() => copyText(address, "Address")}
                />
            }
        />
    )
}
