import type { ReactElement } from "react"
import { ListRow } from "../../../components/cards/ListRow"

interface AppointmentStepsProps {
    isChild: boolean
}

export function AppointmentSteps({ isChild }: AppointmentStepsProps): ReactElement {
    return (
        <>
            <ListRow
                icon="building"
                title="Go to an acceptance facility"
                detail={
                    isChild
                        ? "Many post offices are one. The child must come too."
                        : "Many post offices are one. Ask if you need to book."
                }
            />
            <ListRow
                icon="signature"
                title="Sign when the agent asks"
                detail="The agent also staples the photo."
            />
            <ListRow
                icon="money-check-dollar"
                title="Make two payments"
                detail="One to the State Department, one to the facility."
            />
            <ListRow
                icon="paper-plane"
                title="The facility sends it in"
                detail="Never mail a DS-11 yourself."
                hasDivider={false}
            />
        </>
    )
}
