from apiflask import APIBlueprint

blueprint = APIBlueprint("topics", __name__)
