def post_report(client, member, target_type, target_id, reason="Spam"):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    return client.post("/reports", json=body, headers=member.headers)


def post_decision(client, moderator, target_type, target_id, decision):
    body = {"targetType": target_type, "targetId": str(target_id), "decision": decision}
    return client.post("/moderation/decisions", json=body, headers=moderator.headers)


def post_merge(client, moderator, source, target):
    body = {"sourcePlaceId": str(source.id), "targetPlaceId": str(target.id)}
    return client.post("/moderation/merges", json=body, headers=moderator.headers)
